import { useEffect, useMemo, useState } from 'react';
import { analysisOverlay } from '../../map/analysisLayers';
import { boundsOf } from '../../map/projection';
import { toneFor } from '../../services/tone';
import { useMapViewStore } from '../../stores/mapView';
import { showError } from '../../stores/messages';

/** The map layers for the layer names that are on, or null if none is. */
export default function useAnalysisOverlay(names, articles) {
  const toneView = useMapViewStore(({ view }) => names.includes('tone') && view);
  const [toneEvents, setToneEvents] = useState([]);
  useEffect(() => {
    // One zoom level wider than the view, so that a pan finds events already drawn.
    if (toneView) toneFor(boundsOf({ ...toneView, zoom: toneView.zoom - 1 })).then(setToneEvents, showError);
  }, [toneView]);
  return useMemo(
    () => (names.length > 0 ? analysisOverlay(names, { articles, toneEvents }) : null),
    [names, articles, toneEvents],
  );
}

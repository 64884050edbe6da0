import { useEffect } from 'react';
import { cameraOnNews } from '../../map/cameras';
import { boundsOf } from '../../map/projection';
import { endFirstLook, getMapView, useMapViewStore } from '../../stores/mapView';
import { isInside } from '../../utils/bounds';

/** The first feed to land may be a regional one, so wait a moment for the others. */
const WAIT_FOR_MORE_MS = 700;
const LEAST_SHARE_IN_VIEW = 0.2;

/** On first launch only, turns the map to the news if the opening view misses nearly all of it. */
export default function useFirstLook(map, articles) {
  const isFirstLook = useMapViewStore((state) => state.isFirstLook);
  useEffect(() => {
    const placed = isFirstLook ? articles.filter(({ lat }) => lat !== null) : [];
    if (placed.length === 0) return undefined;
    const timer = setTimeout(() => {
      const view = getMapView();
      const bounds = boundsOf(view);
      const inView = placed.filter((article) => isInside(bounds, article));
      if (inView.length < placed.length * LEAST_SHARE_IN_VIEW) map.current?.moveTo(cameraOnNews(placed, view));
      endFirstLook();
    }, WAIT_FOR_MORE_MS);
    return () => clearTimeout(timer);
  }, [map, articles, isFirstLook]);
}

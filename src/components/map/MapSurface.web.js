import { Map as LibreMap, Marker } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { MAX_ZOOM, MIN_ZOOM } from '../../map/projection';

export const CAN_DRAW_MAP = true;
export const MAP_ORNAMENTS = [];

const CurrentMap = createContext(null);
const toOptions = ({ lng, lat, zoom }) => ({ center: [lng, lat], zoom });

export function MapMarker({ lng, lat, frame, children }) {
  const map = useContext(CurrentMap);
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor: 'top-left' }));
  useLayoutEffect(() => {
    marker.setLngLat([lng, lat]).addTo(map);
    // Only the bubble inside is a button, and only it takes clicks.
    marker.getElement().style.pointerEvents = 'none';
    // As a layer of its own, it would blur whenever it came to rest between two pixels.
    marker.getElement().style.willChange = 'auto';
    ['role', 'aria-label', 'tabindex'].forEach((name) => marker.getElement().removeAttribute(name));
    return () => marker.remove();
  }, [map, marker, lng, lat]);
  useLayoutEffect(() => {
    marker.setOffset([frame.left, frame.top]);
  }, [marker, frame.left, frame.top]);
  return createPortal(children, marker.getElement());
}

export function MapSurface({
  ref,
  initialCamera,
  size,
  palette,
  language,
  overlay,
  onCameraChange,
  onPress,
  children,
}) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const [baseStyle, setBaseStyle] = useState(null);
  const [startCamera] = useState(initialCamera);
  const reportCamera = useEffectEvent((source) => onCameraChange({ ...source.getCenter(), zoom: source.getZoom() }));
  const reportPress = useEffectEvent(() => onPress());

  useLayoutEffect(() => {
    const created = new LibreMap({
      container: container.current,
      ...toOptions(startCamera),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      // A hidden tab has no size, and following that would move the camera.
      trackResize: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('move', () => reportCamera(created));
    created.on('click', ({ originalEvent }) => originalEvent.target === created.getCanvas() && reportPress());
    setMap(created);
    return () => created.remove();
  }, [startCamera]);

  useEffect(() => {
    map?.resize();
  }, [map, size.width, size.height]);

  useEffect(() => {
    import('../../map/browserStyle').then(({ browserStyle }) => setBaseStyle(browserStyle(palette, language)));
  }, [palette, language]);

  useEffect(() => {
    if (!map || !baseStyle) return;
    const sources = { ...baseStyle.sources, ...overlay?.sources };
    map.setStyle(
      { ...baseStyle, sources, layers: [...baseStyle.layers, ...(overlay?.layers ?? [])] },
      { validate: false },
    );
  }, [map, baseStyle, overlay]);

  useImperativeHandle(ref, () => ({ moveTo: (target, duration) => map.easeTo({ ...toOptions(target), duration }) }));

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0 }}>
      {map && <CurrentMap value={map}>{children}</CurrentMap>}
    </div>
  );
}

// The phone's map. MapSurface.web.js has the same exports.
import { Camera, MapView, MarkerView, Style } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { environment } from '../../config/environment';
import { mapboxStyle } from '../../map/mapboxStyle';
import { MAX_ZOOM, MIN_ZOOM } from '../../map/projection';
import { prepareMapbox } from '../../services/mapbox';
import { showError } from '../../stores/messages';

// Mapbox's logo and attribution must stay visible, and sheets cover the foot of the map.
const LOGO_POSITION = { top: 8, left: 8 };
const ATTRIBUTION_POSITION = { top: 8, left: 100 };

/** Mapbox crashes on Android without a token. */
export const CAN_DRAW_MAP = Boolean(environment.mapboxToken);
/** The part of the map that its own logo and attribution take. */
export const MAP_ORNAMENTS = [{ left: 0, top: 0, right: 140, bottom: 40 }];

const toStop = ({ lng, lat, zoom }) => ({ centerCoordinate: [lng, lat], zoomLevel: zoom });

/** Holds a view at a coordinate. `frame` is the view's box, which must hold that point. */
export function MapMarker({ lng, lat, frame, inFront, children }) {
  const anchor = { x: -frame.left / frame.width, y: -frame.top / frame.height };
  return (
    <MarkerView coordinate={[lng, lat]} anchor={anchor} allowOverlap isSelected={inFront} pointerEvents="box-none">
      {children}
    </MarkerView>
  );
}

export function MapSurface({ ref, initialCamera, palette, language, overlay, onCameraChange, onPress, children }) {
  const camera = useRef(null);
  const [prepared, setPrepared] = useState(false);
  const [initialStop] = useState(() => toStop(initialCamera));
  const styleJSON = useMemo(
    () => prepared && JSON.stringify(mapboxStyle(palette, language)),
    [prepared, palette, language],
  );

  useEffect(() => {
    prepareMapbox().then(() => setPrepared(true), showError);
  }, []);
  useImperativeHandle(ref, () => ({
    moveTo: (target, duration) =>
      camera.current?.setCamera({ ...toStop(target), animationMode: 'easeTo', animationDuration: duration }),
  }));

  if (!prepared) return null;
  return (
    <MapView
      testID="mapbox-map"
      style={StyleSheet.absoluteFill}
      styleJSON={styleJSON}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onCameraChanged={({ properties: { center, zoom } }) => onCameraChange({ lng: center[0], lat: center[1], zoom })}
      onPress={onPress}
    >
      <Camera ref={camera} defaultSettings={initialStop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      {overlay && <Style json={overlay} />}
      {children}
    </MapView>
  );
}

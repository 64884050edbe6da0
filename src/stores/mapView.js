import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { openingCamera } from '../map/cameras';
import { readPreference, writePreference } from '../services/preferences';
import { getT } from './settings';

/** The header and the tab bar, near enough, until the map has been measured. */
const BARS_HEIGHT = 112;

/** `view` is the main map's camera and size. `isFirstLook` holds until the first news has come or the map is moved. */
export const useMapViewStore = create(() => ({ view: null, isFirstLook: false }));

export const useMapView = () => useMapViewStore((state) => state.view);
export const getMapView = () => useMapViewStore.getState().view;

export async function restoreMapView() {
  const saved = await readPreference('lastCamera');
  const window = Dimensions.get('window');
  const size = { width: window.width, height: window.height - BARS_HEIGHT };
  useMapViewStore.setState({
    view: saved ?? { ...size, ...openingCamera(getT().language, size) },
    isFirstLook: !saved,
  });
}

export const endFirstLook = () => useMapViewStore.setState({ isFirstLook: false });

export function rememberMapView(view) {
  const before = getMapView();
  // The map nudges its own camera to fit the screen. Anything more was the reader.
  if (Math.abs(view.lng - before.lng) > 0.5 || Math.abs(view.zoom - before.zoom) > 0.3) endFirstLook();
  useMapViewStore.setState({ view });
  // A camera that can't be saved is not worth interrupting the reader for.
  writePreference('lastCamera', view).catch(() => {});
}

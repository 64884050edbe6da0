import Mapbox from '@rnmapbox/maps';
import { environment } from '../config/environment';
import { readPreference, writePreference } from './preferences';

let preparing;

async function prepare() {
  // Android builds a map view to reach the telemetry switch, and that throws without the token.
  await Mapbox.setAccessToken(environment.mapboxToken);
  // Only once: the reader may turn telemetry back on from the map's (i) button.
  if (await readPreference('telemetryOptedOut')) return;
  Mapbox.setTelemetryEnabled(false);
  await writePreference('telemetryOptedOut', true).catch(() => {});
}

/** Must have resolved before a map is mounted. */
export const prepareMapbox = () => (preparing ??= prepare());

import { AppState } from 'react-native';
import { placeOutdatedArticles } from '../news/placing';
import { scheduleBackgroundTask } from '../services/background';
import { watchConnection } from '../services/connectivity';
import { MINUTE } from '../utils/time';
import { restoreAiKeyState } from './ai';
import { checkNotificationPermission } from './alerts';
import { restoreArticles } from './articles';
import { tick } from './clock';
import { checkEntitlement } from './entitlement';
import { followJobs } from './jobResults';
import { restoreMapView } from './mapView';
import { showError } from './messages';
import { restoreRecords } from './records';
import { restoreLastSearch } from './search';
import { changeSettings, followSystemLanguage, getSettings, restoreSettings } from './settings';
import { refresh, restoreSources, useSourcesStore } from './sources';
import { restoreTagging } from './tagging';

/** Loads all that the first screen needs. It rejects if the database won't open. */
export async function restoreState() {
  await Promise.all([
    restoreArticles(),
    restoreRecords(),
    restoreTagging(),
    checkEntitlement(),
    restoreSettings().then(() => Promise.all([restoreSources(), restoreMapView()])),
  ]);
}

export async function setBackgroundMinutes(backgroundMinutes) {
  await changeSettings({ backgroundMinutes });
  await scheduleBackgroundTask(backgroundMinutes);
}

function catchUp() {
  followSystemLanguage();
  checkEntitlement();
  checkNotificationPermission().catch(showError);
  return refresh();
}

/** Starts what runs while the app is open, once its first screen is up. Returns a function that stops it. */
export function keepUpToDate() {
  const stopFollowing = followJobs();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stopWatching = watchConnection((online) => {
    const wasOnline = useSourcesStore.getState().online;
    useSourcesStore.setState({ online });
    if (online && !wasOnline) catchUp();
  });
  const clock = setInterval(() => {
    tick();
    checkEntitlement();
  }, MINUTE);

  catchUp().then(placeOutdatedArticles).catch(showError);
  Promise.all([restoreLastSearch(), restoreAiKeyState()]).catch(showError);
  // It fails where the system has background refresh switched off, which is the reader's choice.
  scheduleBackgroundTask(getSettings().backgroundMinutes).catch(() => {});

  return () => {
    stopFollowing();
    appState.remove();
    stopWatching();
    clearInterval(clock);
  };
}

import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import EmptyState from '../components/base/EmptyState';
import { describeError } from '../i18n/describe';
import { keepUpToDate, restoreState } from '../stores/lifecycle';
import { useT } from '../stores/settings';
import { loadLastPosition } from './lastPosition';
import Navigation from './Navigation';

/** Shows the app once its stored state is loaded, or says why that can't be. */
export default function Launch() {
  const t = useT();
  const [{ isLoaded, position, error }, setOutcome] = useState({});

  useEffect(() => {
    Promise.all([loadLastPosition(), restoreState()]).then(
      ([lastPosition]) => setOutcome({ isLoaded: true, position: lastPosition }),
      (failure) => setOutcome({ error: failure }),
    );
  }, []);
  useEffect(() => (isLoaded ? keepUpToDate() : undefined), [isLoaded]);

  if (error) {
    const action = { label: t('common.retry'), onPress: () => reloadAppAsync() };
    return (
      <EmptyState icon="warning-outline" title={t('launch.failed')} message={describeError(t, error)} action={action} />
    );
  }
  return isLoaded ? <Navigation initialState={position} /> : null;
}

import { useFeature } from '../stores/entitlement';
import { useT } from '../stores/settings';
import Banner from './base/Banner';
import useGate from './useGate';

export default function ReadOnlyBanner({ feature }) {
  const t = useT();
  const gate = useGate();
  if (useFeature(feature)) return null;
  const action = { label: t('settings.upgrade'), onPress: () => gate.run(feature, () => {}) };
  return <Banner icon="lock-closed-outline" message={t('error.readOnly')} action={action} />;
}

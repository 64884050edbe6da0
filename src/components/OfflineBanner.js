import { useT } from '../stores/settings';
import { useIsOnline } from '../stores/sources';
import Banner from './base/Banner';

export default function OfflineBanner() {
  const t = useT();
  return useIsOnline() ? null : <Banner icon="cloud-offline-outline" message={t('offline.banner')} />;
}

import { useNavigation } from '@react-navigation/native';
import { useT } from '../stores/settings';
import { useActiveFilters } from '../stores/shownArticles';
import { refreshOnRequest, useIsRefreshing } from '../stores/sources';

/** What to say, as EmptyState props, when there is no headline to show at all. */
export default function useEmptyNews() {
  const t = useT();
  const navigation = useNavigation();
  const refreshing = useIsRefreshing();
  const isFiltered = useActiveFilters().length > 0;
  if (refreshing) return { icon: 'newspaper-outline', message: t('empty.loading') };
  if (isFiltered) {
    const action = { label: t('empty.editFilters'), onPress: () => navigation.navigate('Filters') };
    return { icon: 'funnel-outline', message: t('empty.filtered'), action };
  }
  const action = { label: t('refresh.action'), onPress: refreshOnRequest };
  return { icon: 'newspaper-outline', message: t('empty.noHeadlines'), action };
}

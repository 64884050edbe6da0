import { useT } from '../stores/settings';
import { useActiveFilters } from '../stores/shownArticles';
import Chip from './base/Chip';
import Icon from './base/Icon';
import useGate from './useGate';

/** Opens Filters and tags, and is filled while a filter is active. */
export default function FilterChip() {
  const t = useT();
  const gate = useGate();
  const count = useActiveFilters().length;
  return (
    <Chip
      label={count > 0 ? t('filters.chipActive', { count }) : t('filters.chip')}
      selected={count > 0}
      leading={
        <Icon name={count > 0 ? 'funnel' : 'funnel-outline'} size={14} tone={count > 0 ? 'onPrimary' : 'text'} />
      }
      onPress={() => gate.openRecords(['filters', 'tags'], 'Filters')}
    />
  );
}

import { useMemo, useState } from 'react';
import ArticleList from '../components/articles/ArticleList';
import EmptyState from '../components/base/EmptyState';
import IconButton from '../components/base/IconButton';
import Screen from '../components/base/Screen';
import Segments from '../components/base/Segments';
import { CAN_DRAW_MAP } from '../components/map/MapSurface';
import OfflineBanner from '../components/OfflineBanner';
import useEmptyNews from '../components/useEmptyNews';
import useGate from '../components/useGate';
import { boundsOf } from '../map/projection';
import { useStoredArticles } from '../stores/articles';
import { useMapView } from '../stores/mapView';
import { useT } from '../stores/settings';
import { useActiveFilters, useShownArticles } from '../stores/shownArticles';
import { refreshOnRequest } from '../stores/sources';
import { isInside } from '../utils/bounds';

const WHOLE_WORLD = [-180, -90, 180, 90];

const SEGMENTS = {
  all: { icon: 'map-outline', pick: ({ shown, bounds }) => shown.filter((article) => isInside(bounds, article)) },
  unread: { icon: 'checkmark-done-outline', pick: (from) => SEGMENTS.all.pick(from).filter(({ read }) => !read) },
  favorites: { icon: 'star-outline', pick: ({ stored }) => stored.filter(({ favorite }) => favorite) },
  unplaced: { icon: 'location-outline', pick: ({ shown }) => shown.filter(({ confidence }) => confidence === 'none') },
};

function EmptySegment({ segment, hasNews }) {
  const t = useT();
  const noNews = useEmptyNews();
  if (!hasNews && segment !== 'favorites') return <EmptyState {...noNews} />;
  return (
    <EmptyState
      icon={SEGMENTS[segment].icon}
      title={t(`list.${segment}.emptyTitle`)}
      message={t(`list.${segment}.empty`)}
    />
  );
}

export default function ListScreen() {
  const t = useT();
  const gate = useGate();
  const stored = useStoredArticles();
  const shown = useShownArticles();
  const view = useMapView();
  const [segment, setSegment] = useState('all');
  const [pulled, setPulled] = useState(false);
  // With no map to move, the List would be stuck on the opening view.
  const bounds = useMemo(() => (CAN_DRAW_MAP ? boundsOf(view) : WHOLE_WORLD), [view]);
  const articles = useMemo(() => SEGMENTS[segment].pick({ stored, shown, bounds }), [segment, stored, shown, bounds]);
  const isFiltered = useActiveFilters().length > 0 && segment !== 'favorites';
  const count = t(`list.${segment}.count`, { count: articles.length });

  function pull() {
    setPulled(true);
    refreshOnRequest().finally(() => setPulled(false));
  }

  const actions = (
    <>
      <IconButton icon="refresh" label={t('refresh.action')} disabled={pulled} onPress={pull} />
      <IconButton
        icon="stats-chart-outline"
        label={t('topics.title')}
        onPress={() => gate.openRecords(['topics'], 'Topics')}
      />
      <IconButton
        icon="notifications-outline"
        label={t('alerts.title')}
        onPress={() => gate.openRecords(['alertRules'], 'Alerts')}
      />
    </>
  );
  return (
    <Screen
      isTab
      title={t('tabs.List')}
      subtitle={isFiltered ? t('list.filtered', { text: count }) : count}
      actions={actions}
    >
      <OfflineBanner />
      <Segments
        options={Object.keys(SEGMENTS).map((value) => ({ value, label: t(`list.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <ArticleList
        articles={articles}
        subject={`${segment} ${bounds}`}
        refreshing={pulled}
        onRefresh={pull}
        ListEmptyComponent={<EmptySegment segment={segment} hasNews={shown.length > 0} />}
      />
    </Screen>
  );
}

import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../components/base/Card';
import EmptyState from '../components/base/EmptyState';
import IconButton from '../components/base/IconButton';
import TopBar from '../components/base/TopBar';
import FilterChip from '../components/FilterChip';
import LayerLegend from '../components/map/LayerLegend';
import LayersSheet from '../components/map/LayersSheet';
import NewsMap from '../components/map/NewsMap';
import useAnalysisOverlay from '../components/map/useAnalysisOverlay';
import useFirstLook from '../components/map/useFirstLook';
import OfflineBanner from '../components/OfflineBanner';
import RefreshStatus from '../components/RefreshStatus';
import useEmptyNews from '../components/useEmptyNews';
import useGate from '../components/useGate';
import { useFeature } from '../stores/entitlement';
import { getMapView, rememberMapView } from '../stores/mapView';
import { useSetting, useT } from '../stores/settings';
import { useShownArticles } from '../stores/shownArticles';

const NO_LAYERS = [];

function EmptyMap({ hasUnplaced }) {
  const t = useT();
  const noNews = useEmptyNews();
  return (
    <Card style={styles.empty}>
      <EmptyState {...(hasUnplaced ? { icon: 'location-outline', message: t('empty.nonePlaced') } : noNews)} />
    </Card>
  );
}

export default function MapScreen({ navigation }) {
  const t = useT();
  const gate = useGate();
  const map = useRef(null);
  const articles = useShownArticles();
  const [initialView] = useState(getMapView);
  const [choosingLayers, setChoosingLayers] = useState(false);
  const [legendRect, setLegendRect] = useState(null);
  const closeLayers = useCallback(() => setChoosingLayers(false), []);
  const chosenLayers = useSetting('layers');
  const hasLayers = useFeature('layers');
  const layers = hasLayers ? chosenLayers : NO_LAYERS;
  const overlay = useAnalysisOverlay(layers, articles);
  useFirstLook(map, articles);

  return (
    <View style={styles.screen}>
      <TopBar>
        <RefreshStatus />
        <FilterChip />
        <IconButton
          icon={overlay ? 'layers' : 'layers-outline'}
          label={t('layers.title')}
          onPress={() => gate.run('layers', () => setChoosingLayers(!choosingLayers))}
        />
        <IconButton icon="search-outline" label={t('search.title')} onPress={() => navigation.navigate('Search')} />
      </TopBar>
      <OfflineBanner />
      <NewsMap
        ref={map}
        articles={articles}
        initialView={initialView}
        overlay={overlay}
        covered={overlay && legendRect}
        onViewSettle={rememberMapView}
      >
        {overlay && <LayerLegend names={layers} onCover={setLegendRect} />}
        {articles.every(({ lat }) => lat === null) && <EmptyMap hasUnplaced={articles.length > 0} />}
      </NewsMap>
      {choosingLayers && hasLayers && <LayersSheet onClose={closeLayers} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  empty: { position: 'absolute', top: '20%', alignSelf: 'center', width: '80%', maxWidth: 360, padding: 0 },
});

import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { describePlace } from '../../i18n/describe';
import { articlesOf } from '../../map/clusters';
import { useT } from '../../stores/settings';
import ArticleList from '../articles/ArticleList';
import Byline from '../articles/Byline';
import FavoriteStar from '../articles/FavoriteStar';
import PlacementNote from '../articles/PlacementNote';
import useOpenArticle from '../articles/useOpenArticle';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import Sheet from '../base/Sheet';
import Touchable from '../base/Touchable';

function Preview({ article, onClose }) {
  const t = useT();
  const openArticle = useOpenArticle();
  return (
    <Sheet
      testID="preview"
      title={describePlace(t, article)}
      actions={<FavoriteStar article={article} />}
      onClose={onClose}
    >
      <ScrollView>
        <Touchable
          label={t('map.openStory', { title: article.title })}
          onPress={() => openArticle(article)}
          style={styles.story}
        >
          <Byline article={article} />
          <View style={styles.titleRow}>
            <AppText type="heading" style={styles.title}>
              {article.title}
            </AppText>
            <Icon name="chevron-forward" tone="control" />
          </View>
          <PlacementNote article={article} />
        </Touchable>
      </ScrollView>
    </Sheet>
  );
}

/** The stories of a tapped bubble: a preview for one, a list for more. A refresh adds none under the reader's finger. */
export default function StoriesSheet({ cluster, articles, onClose }) {
  const t = useT();
  const [ids] = useState(() => new Set(articlesOf(cluster, articles).map(({ id }) => id)));
  const stories = useMemo(() => articles.filter(({ id }) => ids.has(id)), [articles, ids]);
  if (stories.length === 0) return null;
  if (stories.length === 1) return <Preview article={stories[0]} onClose={onClose} />;
  const title = t('map.storiesAt', { count: stories.length, place: describePlace(t, stories[0]) });
  return (
    <Sheet tall testID="stories-sheet" title={title} onClose={onClose}>
      <ArticleList articles={stories} subject={ids} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  story: { paddingHorizontal: 16, paddingBottom: 20, gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { formatAge } from '../../i18n/times';
import { useNow } from '../../stores/clock';
import { useT } from '../../stores/settings';
import AppText from '../base/AppText';
import Dot from '../base/Dot';
import { useTheme } from '../base/theming';

/** The unread dot, the source and the time. */
export default function Byline({ article }) {
  const t = useT();
  const { colors } = useTheme();
  const now = useNow();
  const published = formatAge(t, article.publishedAt, now);
  const updated = formatAge(t, article.updatedAt, now);
  return (
    <View style={styles.line}>
      {!article.read && <Dot testID="unread-dot" color={colors.primary} />}
      <AppText type="caption" tone="primary" strong numberOfLines={1} style={styles.source}>
        {article.sourceName}
      </AppText>
      <AppText type="caption" tone="secondary">
        {updated === published ? published : t('time.updated', { time: updated })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  source: { flex: 1 },
});

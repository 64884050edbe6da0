import { StyleSheet, View } from 'react-native';
import { describeEvidence } from '../../i18n/describe';
import { useT } from '../../stores/settings';
import AppText from '../base/AppText';
import ConfidenceBadge from './ConfidenceBadge';

/** How sure the pin is, and why. */
export default function PlacementNote({ article }) {
  const t = useT();
  return (
    <View style={styles.note}>
      <ConfidenceBadge confidence={article.confidence} />
      <AppText type="caption" tone="secondary" style={styles.reason}>
        {describeEvidence(t, article)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  reason: { flexShrink: 1 },
});

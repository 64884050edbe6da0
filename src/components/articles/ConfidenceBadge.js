import { View } from 'react-native';
import { CONFIDENCE_LEVELS } from '../../news/filters';
import { useT } from '../../stores/settings';
import AppText from '../base/AppText';
import { themedStyles } from '../base/theming';

const TONES = { high: 'good', medium: 'primary', low: 'caution' };
const BAR_HEIGHTS = [5, 8, 11];

/** Confidence by word, colour and the number of filled bars. */
export default function ConfidenceBadge({ confidence }) {
  const t = useT();
  const styles = useStyles();
  const tone = TONES[confidence];
  if (!tone) return null;
  const filled = CONFIDENCE_LEVELS.indexOf(confidence);
  return (
    <View style={styles.badge}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View key={height} style={[styles.bar, { height }, index < filled && styles[tone]]} />
        ))}
      </View>
      <AppText type="caption" tone={tone} strong>
        {t(`confidence.${confidence}`)}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.border },
  ...Object.fromEntries(Object.values(TONES).map((tone) => [tone, { backgroundColor: colors[tone] }])),
}));

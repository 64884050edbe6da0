import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { formatDay } from '../i18n/times';
import { useT } from '../stores/settings';
import AppText from './base/AppText';
import Card from './base/Card';
import { useTheme } from './base/theming';

const HEIGHT = 110;
const SLOT = 10;
/** A day with nothing keeps a stub on the baseline, so that it reads as 0 and not as missing. */
const ZERO_HEIGHT = 2;
const LEAST_HEIGHT = 6;

/** A bar for each of `days`, which are `{ day, count }`. */
export default function TimelineChart({ days }) {
  const t = useT();
  const { colors } = useTheme();
  const most = Math.max(...days.map(({ count }) => count));
  const total = days.reduce((sum, { count }) => sum + count, 0);
  const dayName = ({ day }) => formatDay(t, day, day);
  const barLabel = (entry) => t('topics.bar', { day: dayName(entry), count: entry.count });
  return (
    <Card>
      <View>
        <AppText strong>{t('topics.total', { count: total, days: days.length })}</AppText>
        <AppText type="caption" tone="secondary">
          {t('topics.most', { count: most })}
        </AppText>
      </View>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${days.length * SLOT} ${HEIGHT}`} preserveAspectRatio="none">
        {days.map((entry, index) => {
          const height = entry.count ? Math.max(LEAST_HEIGHT, (HEIGHT * entry.count) / most) : ZERO_HEIGHT;
          return (
            <Rect
              key={entry.day}
              testID="timeline-bar"
              accessibilityLabel={barLabel(entry)}
              x={index * SLOT + 1}
              y={HEIGHT - height}
              width={SLOT - 2}
              height={height}
              fill={entry.count ? colors.primary : colors.control}
            />
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {[0, Math.floor(days.length / 2), days.length - 1].map((index) => (
          <AppText key={index} type="caption" tone="secondary">
            {dayName(days[index])}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6 } });

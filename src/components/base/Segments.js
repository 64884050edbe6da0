import { View } from 'react-native';
import { COLUMN, RADIUS, TOUCH_SIZE } from '../../config/theme';
import AppText from './AppText';
import { themedStyles } from './theming';
import Touchable from './Touchable';

/** A segmented control over `options`, each `{ value, label }`. */
export default function Segments({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <AppText
                type="note"
                strong
                tone={selected ? 'onPrimary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { ...COLUMN, flexDirection: 'row', paddingHorizontal: 16, paddingVertical: 4 },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  segment: { alignItems: 'center', paddingVertical: 7, paddingHorizontal: 4, borderRadius: RADIUS.card },
  selected: { backgroundColor: colors.primary },
}));

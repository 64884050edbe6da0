import { View } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import AppText from './AppText';
import { themedStyles } from './theming';
import Touchable from './Touchable';

export default function Chip({ label, selected, leading, role, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} role={role} aria-checked={role && selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {leading}
        <AppText
          type="note"
          strong={selected}
          tone={selected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', paddingVertical: 4, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));

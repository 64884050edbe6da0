import { ActivityIndicator } from 'react-native';
import { RADIUS } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import { themedStyles, useTheme } from './theming';
import Touchable from './Touchable';

const TONES = { filled: 'onPrimary', tinted: 'primary', plain: 'secondary', destructive: 'danger' };

export default function Button({ label, icon, kind = 'filled', busy, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[kind];
  return (
    <Touchable label={label} onPress={onPress} disabled={busy} aria-busy={busy} style={[styles.button, styles[kind]]}>
      {busy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText tone={tone} strong style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tint, borderWidth: 1, borderColor: colors.primary },
  destructive: { borderWidth: 1, borderColor: colors.danger },
}));

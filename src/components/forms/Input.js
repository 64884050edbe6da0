import { TextInput } from 'react-native';
import { RADIUS, TOUCH_SIZE, TYPE } from '../../config/theme';
import { themedStyles, useTheme } from '../base/theming';

/** For text that the keyboard must leave as typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
export const ADDRESS = { ...VERBATIM, inputMode: 'url' };

export default function Input({ label, invalid, onChange, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={colors.control}
      style={[styles.input, invalid && styles.invalid, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    fontSize: TYPE.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.control,
  },
  invalid: { borderColor: colors.danger },
}));

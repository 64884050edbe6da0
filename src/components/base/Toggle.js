import { Platform, StyleSheet, Switch } from 'react-native';
import { showError } from '../../stores/messages';
import { useTheme } from './theming';

const THUMB = '#FFFFFF';
const BROWSER_PROPS = Platform.OS === 'web' && { activeThumbColor: THUMB };

/** `onChange` saves, and if it rejects the reader is told. */
export default function Toggle({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={(next) => Promise.resolve(onChange(next)).catch(showError)}
      trackColor={{ true: colors.primary, false: colors.control }}
      thumbColor={THUMB}
      style={styles.toggle}
      {...BROWSER_PROPS}
    />
  );
}

const styles = StyleSheet.create({ toggle: Platform.select({ web: { height: 24, marginRight: 4 }, default: {} }) });

import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from './theming';

/** The strip at the top of every screen, clear of the status bar. */
export default function TopBar({ children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: top, minHeight: 56 + top }]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));

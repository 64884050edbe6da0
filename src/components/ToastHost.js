import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADIUS } from '../config/theme';
import AppText from './base/AppText';
import { themedStyles } from './base/theming';

function Message({ text, isError }) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={[styles.message, isError && styles.error]}>
      <AppText type="note" tone="surface">
        {text}
      </AppText>
    </View>
  );
}

const LOOKS = {
  info: ({ text1, isVisible }) => isVisible && <Message text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message text={text1} isError />,
};

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={LOOKS} type="info" position="bottom" bottomOffset={bottom + 72} visibilityTime={3000} />;
}

const useStyles = themedStyles(({ colors }) => ({
  message: {
    marginHorizontal: 16,
    maxWidth: 480,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
}));

import { View } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import { themedStyles } from './theming';
import Touchable from './Touchable';

/** A strip that says something about the whole screen. `action` is `{ label, onPress }`. */
export default function Banner({ icon, tone = 'primary', message, action }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText type="note" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable {...action} style={styles.action}>
          <AppText type="note" tone="primary" strong>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    backgroundColor: colors.tint,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  message: { flex: 1, paddingVertical: 8 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
}));

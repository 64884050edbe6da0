import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { RADIUS } from '../../config/theme';
import { useT } from '../../stores/settings';
import AppText from './AppText';
import IconButton from './IconButton';
import { themedStyles } from './theming';
import useAndroidBack from './useAndroidBack';

/** A panel over the foot of the map, which stays usable above it. A `tall` one has room for a list. */
export default function Sheet({ title, actions, tall, onClose, testID, children }) {
  const t = useT();
  const styles = useStyles();
  useAndroidBack(useIsFocused() && onClose);
  return (
    <View testID={testID} style={[styles.sheet, tall && styles.tall]}>
      <View style={styles.header}>
        <AppText strong role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {actions}
        <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    maxHeight: '75%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.18)',
  },
  tall: { height: '60%', backgroundColor: colors.background, borderTopWidth: 1, borderColor: colors.border },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingTop: 4 },
  title: { flex: 1 },
}));

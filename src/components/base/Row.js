import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A row of a Group. `control` is a switch or button of its own at the end. Without one, a row that can be pressed ends
 * in a chevron or, if `checked` is given, in a tick.
 */
export default function Row({ title, detail, leading, control, checked, role, onPress, children }) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {detail ? (
          <AppText type="note" tone="secondary">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {checked && <Icon name="checkmark" tone="primary" />}
      {onPress && !control && checked === undefined && <Icon name="chevron-forward" size={18} tone="control" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={title}
          accessibilityHint={detail}
          role={role}
          aria-checked={checked}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  control: { paddingRight: 12 },
});

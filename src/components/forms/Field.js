import { StyleSheet, View } from 'react-native';
import AppText from '../base/AppText';

/** A control with its label above, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <AppText type="note" strong>
        {label}
      </AppText>
      {children}
      {error || hint ? (
        <AppText
          type={error ? 'note' : 'caption'}
          tone={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN } from '../../config/theme';

/** A scrolling column of groups or fields. */
export default function Page(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column} {...props} />;
}

const styles = StyleSheet.create({ column: { ...COLUMN, flexGrow: 1, padding: 16, paddingBottom: 32, gap: 16 } });

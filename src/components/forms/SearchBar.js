import { StyleSheet, View } from 'react-native';
import { KEYWORD_LENGTH } from '../../config/limits';
import { TOUCH_SIZE } from '../../config/theme';
import { useT } from '../../stores/settings';
import Icon from '../base/Icon';
import IconButton from '../base/IconButton';
import Input, { VERBATIM } from './Input';

export default function SearchBar({ label, value, onChange, ...inputProps }) {
  const t = useT();
  return (
    <View style={styles.bar}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        maxLength={KEYWORD_LENGTH}
        enterKeyHint="search"
        style={styles.input}
        {...VERBATIM}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} tone="secondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          tone="secondary"
          label={t('search.clear')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: TOUCH_SIZE },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

import { StyleSheet, View } from 'react-native';
import Chip from '../base/Chip';
import Field from './Field';

/** Chips for `options`, each `{ value, label, leading }`. If `value` is an array, several can be chosen. */
export default function ChoiceField({ options, value, onChange, children, ...fieldProps }) {
  const isMultiple = Array.isArray(value);
  const isChosen = (option) => (isMultiple ? value.includes(option) : value === option);
  const toggled = (option) => (isChosen(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <Field {...fieldProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={fieldProps.label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            selected={isChosen(option)}
            onPress={() => onChange(isMultiple ? toggled(option) : option)}
            {...chip}
          />
        ))}
      </View>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});

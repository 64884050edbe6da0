import Field from './Field';
import Input from './Input';

export default function TextField({ label, hint, error, style, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input label={label} invalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}

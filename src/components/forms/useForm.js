import { useState } from 'react';
import { describeError } from '../../i18n/describe';
import { useT } from '../../stores/settings';

/**
 * A form's values and its last failure. `field(name)` gives a control its `{ value, onChange, error }`.
 * `submit()` passes the values to `action` and resolves to whether that worked. What was typed always stays.
 */
export default function useForm(initialValues, action) {
  const t = useT();
  const [initial] = useState(initialValues);
  const [values, setValues] = useState(initial);
  const [failure, setFailure] = useState(null);
  const [busy, setBusy] = useState(false);
  const failedField = failure?.details?.field;
  const message = failure && describeError(t, failure);

  function field(name) {
    function onChange(value) {
      setValues((before) => ({ ...before, [name]: value }));
      if (failedField === name) setFailure(null);
    }
    return { value: values[name], onChange, error: failedField === name ? message : null };
  }

  async function submit() {
    if (busy) return false;
    setFailure(null);
    setBusy(true);
    try {
      await action(values);
      return true;
    } catch (error) {
      setFailure(error);
      return false;
    } finally {
      setBusy(false);
    }
  }

  const isEdited = JSON.stringify(values) !== JSON.stringify(initial);
  return { values, field, submit, busy, isEdited, message, isFieldError: Boolean(failedField) };
}

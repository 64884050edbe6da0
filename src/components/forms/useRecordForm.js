import { useRoute } from '@react-navigation/native';
import { getRecords, removeRecord, saveRecord } from '../../stores/records';
import { useT } from '../../stores/settings';
import useForm from './useForm';

/**
 * FormScreen's props for the record of `kind` whose `id` is in the route, or for a new one.
 * `valuesOf(record)` gives the form's first values, and `onSaved(id)` may do more.
 */
export default function useRecordForm(kind, valuesOf, onSaved) {
  const t = useT();
  const id = useRoute().params?.id;
  const form = useForm(
    () => valuesOf(getRecords(kind).find((record) => record.id === id)),
    async (values) => {
      const savedId = await saveRecord(kind, id, values);
      await onSaved?.(savedId);
    },
  );
  const removal = id && {
    label: t(`${kind}.delete`),
    message: t(`${kind}.deleteMessage`),
    run: () => removeRecord(kind, id),
  };
  return { title: t(id ? `${kind}.edit` : `${kind}.add`), form, removal };
}

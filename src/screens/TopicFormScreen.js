import FormScreen from '../components/forms/FormScreen';
import KeywordsField from '../components/forms/KeywordsField';
import RegionField, { regionOf } from '../components/forms/RegionField';
import TextField from '../components/forms/TextField';
import useRecordForm from '../components/forms/useRecordForm';
import { joinList } from '../i18n/describe';
import { useT } from '../stores/settings';

export default function TopicFormScreen() {
  const t = useT();
  const screen = useRecordForm('topics', (topic) => ({
    name: topic?.name ?? '',
    keywords: joinList(t, topic?.keywords ?? []),
    region: regionOf(topic),
  }));
  const { field } = screen.form;
  return (
    <FormScreen {...screen}>
      <TextField label={t('form.name')} {...field('name')} />
      <KeywordsField {...field('keywords')} />
      <RegionField {...field('region')} />
    </FormScreen>
  );
}

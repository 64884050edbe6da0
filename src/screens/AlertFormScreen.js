import ChoiceField from '../components/forms/ChoiceField';
import FormScreen from '../components/forms/FormScreen';
import KeywordsField from '../components/forms/KeywordsField';
import RegionField, { regionOf } from '../components/forms/RegionField';
import useRecordForm from '../components/forms/useRecordForm';
import { joinList } from '../i18n/describe';
import { useT } from '../stores/settings';

export default function AlertFormScreen() {
  const t = useT();
  const screen = useRecordForm('alertRules', (rule) => ({
    type: rule?.type ?? 'keyword',
    keywords: joinList(t, rule?.keywords ?? []),
    region: regionOf(rule),
  }));
  const { field, values } = screen.form;
  const types = ['keyword', 'region'].map((value) => ({ value, label: t(`alerts.type.${value}`) }));
  return (
    <FormScreen {...screen}>
      <ChoiceField label={t('alerts.when')} options={types} {...field('type')} />
      {values.type === 'keyword' ? (
        <KeywordsField {...field('keywords')} />
      ) : (
        <RegionField required {...field('region')} />
      )}
    </FormScreen>
  );
}

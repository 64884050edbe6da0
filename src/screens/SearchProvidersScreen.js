import AppText from '../components/base/AppText';
import FormScreen from '../components/forms/FormScreen';
import { ADDRESS } from '../components/forms/Input';
import TextField from '../components/forms/TextField';
import useForm from '../components/forms/useForm';
import { environment } from '../config/environment';
import { saveSearchProviders } from '../stores/search';
import { getSettings, useT } from '../stores/settings';

export default function SearchProvidersScreen() {
  const t = useT();
  const form = useForm(() => {
    const { searchPrimaryUrl, searchBackupUrl } = getSettings();
    return { searchPrimaryUrl, searchBackupUrl };
  }, saveSearchProviders);
  const { primaryUrl, backupUrl } = environment.search;
  return (
    <FormScreen title={t('providers.title')} form={form}>
      <AppText type="note" tone="secondary">
        {t('providers.note')}
      </AppText>
      <TextField
        label={t('providers.primary')}
        hint={t('providers.primaryHint')}
        placeholder={primaryUrl}
        {...ADDRESS}
        {...form.field('searchPrimaryUrl')}
      />
      <TextField
        label={t('providers.backup')}
        hint={t('providers.backupHint')}
        placeholder={backupUrl}
        {...ADDRESS}
        {...form.field('searchBackupUrl')}
      />
    </FormScreen>
  );
}

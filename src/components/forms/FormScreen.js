import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { confirmLoss, showError } from '../../stores/messages';
import { useT } from '../../stores/settings';
import AppText from '../base/AppText';
import Button from '../base/Button';
import Page from '../base/Page';
import Screen from '../base/Screen';

/**
 * A screen for a `useForm` form. It goes back once saved, and asks before it drops edits.
 * `removal` is `{ label, message, run }` for a form whose subject can be deleted.
 */
export default function FormScreen({ title, form, removal, children }) {
  const t = useT();
  const navigation = useNavigation();
  const [finished, setFinished] = useState(false);

  usePreventRemove(form.isEdited && !finished, async ({ data }) => {
    const question = { title: t('form.discardTitle'), message: t('form.discardMessage'), label: t('form.discard') };
    if (await confirmLoss(question)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  async function remove() {
    if (!(await confirmLoss({ title: removal.label, message: removal.message, label: t('common.delete') }))) return;
    await removal.run().then(() => setFinished(true), showError);
  }

  return (
    <Screen title={title}>
      <Page>
        {children}
        {form.message && (
          <AppText type="note" tone="danger" role="alert">
            {form.isFieldError ? t('form.seeAbove') : form.message}
          </AppText>
        )}
        <Button label={t('common.save')} busy={form.busy} onPress={() => form.submit().then(setFinished)} />
        {removal && <Button kind="destructive" label={removal.label} onPress={remove} />}
      </Page>
    </Screen>
  );
}

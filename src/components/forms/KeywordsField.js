import { useT } from '../../stores/settings';
import { VERBATIM } from './Input';
import TextField from './TextField';

export default function KeywordsField(props) {
  const t = useT();
  return <TextField label={t('form.keywords')} hint={t('form.keywordsHint')} {...VERBATIM} {...props} />;
}

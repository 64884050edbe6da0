import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Failure } from '../utils/Failure';

export async function shareFile({ name, mimeType, text }) {
  if (!(await Sharing.isAvailableAsync())) throw new Failure('sharingUnavailable');
  // The file stays in the cache: the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType });
}

import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const FOLDER = 'shared';

/** The file stays, since the app that receives it may read it after the share sheet has closed. */
export async function shareTextFile(name: string, text: string): Promise<void> {
  const folder = new Directory(Paths.cache, FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}

export async function forgetSharedFiles(): Promise<void> {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

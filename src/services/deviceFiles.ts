import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile } from './services';

/** The iOS picker returns a temporary copy, and the Android picker the user's original. */
async function readPickedFile(file: File): Promise<string> {
  try {
    return await file.text();
  } finally {
    if (Platform.OS === 'ios') file.delete();
  }
}

/** Has no MIME filter: Android providers report a JSON file under several different types. */
export async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync();
  return file && { sizeBytes: file.size, readText: () => readPickedFile(file) };
}

const OUTGOING_DIRECTORY_NAME = 'outgoing';

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** The file stays until the next call: on Android its receiver may read it after the sheet closes. */
export async function shareJsonFile(fileName: string, text: string): Promise<void> {
  deleteSharedFiles();
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

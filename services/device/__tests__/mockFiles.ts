// Tests run the real File, Directory and Paths classes on the in-memory native mock of expo-file-system.
import { File } from 'expo-file-system';

/** The parent of that mock's document directory. */
export const CONTAINER_URI = 'file:///mock';

export function writeMockFile(uri, bytes = [1, 2, 3, 4]) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export function writeCacheFile(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return file;
}

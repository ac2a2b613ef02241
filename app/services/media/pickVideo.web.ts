import type { VideoOrigin } from './pickVideo';
import type { SourceFile } from './SourceFile';

/** Uses a file input, because expo-image-picker rejects a `.MOV` file that has no MIME type. */
export function pickVideo(origin: VideoOrigin): Promise<SourceFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'video/*,.mp4,.mov';
  if (origin === 'camera') input.capture = 'environment';

  return new Promise((resolve) => {
    input.oncancel = (): void => resolve(null);
    input.onchange = (): void => {
      const file = input.files?.[0];
      resolve(file ? { uri: file.name, file } : null);
    };
    input.click();
  });
}

/** A browser is never killed while its picker is open. */
export async function recoverPickedVideo(): Promise<SourceFile | null> {
  return null;
}

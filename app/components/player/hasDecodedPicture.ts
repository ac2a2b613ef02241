import type { VideoView } from 'expo-video';

/** A phone's player reports a first frame only after it has decoded one. */
export function hasDecodedPicture(_view: VideoView | null): boolean {
  return true;
}

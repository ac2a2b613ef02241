import type { VideoView } from 'expo-video';

/** A browser without the codec still reports a first frame, and then plays only the sound. */
export function hasDecodedPicture(view: VideoView | null): boolean {
  const element = view?.nativeRef.current as HTMLVideoElement | null | undefined;
  return element?.videoWidth !== 0;
}

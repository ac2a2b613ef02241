import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { POSTER_JPEG_QUALITY, POSTER_MAX_SIDE } from './posterFormat';

/** Encodes the frame at `seconds` as a new JPEG, which has no tags, and returns its URI. */
export async function captureFrame(videoUri: string, seconds: number): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const [thumbnail] = await player.generateThumbnailsAsync([seconds], {
      maxWidth: POSTER_MAX_SIDE,
      maxHeight: POSTER_MAX_SIDE,
    });
    if (!thumbnail) throw new Error(`No frame could be decoded at ${seconds} s`);
    const image = await ImageManipulator.manipulate(thumbnail).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: POSTER_JPEG_QUALITY })).uri;
  } finally {
    player.release();
  }
}

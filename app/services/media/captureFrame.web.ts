import { POSTER_JPEG_QUALITY, POSTER_MAX_SIDE } from './posterFormat';

export async function captureFrame(videoUri: string, seconds: number): Promise<string> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = (): void => reject(new Error(video.error?.message));
    video.src = videoUri;
    video.currentTime = seconds;
  });
  if (video.videoWidth === 0) throw new Error('The browser cannot decode the video track');

  const scale = Math.min(1, POSTER_MAX_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', POSTER_JPEG_QUALITY);
}

import { DomainError } from '@ruisetu/domain/errors';
import { LIMITS } from '@ruisetu/domain/limits';
import * as ImagePicker from 'expo-image-picker';

import type { SourceFile } from './SourceFile';

export type VideoOrigin = 'camera' | 'gallery';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['videos'],
  // Limits recording only. A gallery pick is measured from the file.
  videoMaxDuration: LIMITS.maxVideoSeconds,
  // Without an H.264 preset an iPhone returns HEVC, which many cheap Android phones cannot decode.
  videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
};

/** Returns the chosen video, or null if the user cancels. */
export async function pickVideo(origin: VideoOrigin): Promise<SourceFile | null> {
  const isCamera = origin === 'camera';
  const permission = isCamera
    ? await ImagePicker.requestCameraPermissionsAsync()
    : await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) throw new DomainError(`${origin}PermissionDenied`);

  const launchPicker = isCamera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  try {
    return (await launchPicker(PICKER_OPTIONS)).assets?.[0] ?? null;
  } catch (cause) {
    // Android 9 and older also ask for storage access when the camera opens.
    const wasDenied = (cause as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new DomainError(wasDenied ? `${origin}PermissionDenied` : 'unexpected', {}, { cause });
  }
}

/** Returns a video whose picker was still open when Android killed the app. */
export async function recoverPickedVideo(): Promise<SourceFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0] ?? null) : null;
}

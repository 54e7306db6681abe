import { MAX_VIDEO_DURATION_SEC } from '@sumbi/core/media/limits';
import type { MediaKind } from '@sumbi/core/media/mediaRef';
import * as ImagePicker from 'expo-image-picker';

export type MediaSource = 'camera' | 'library';

export interface PickRequest {
  source: MediaSource;
  kinds: readonly MediaKind[];
  maxCount: number;
  /** Opens the system's trimmer for one video. Only iOS has one. */
  allowsTrimming?: boolean;
}

export const PERMISSION_DENIED = 'permissionDenied';

/** Opens the system's camera or picker. Cancelling returns an empty list. */
export async function pickAssets(
  request: PickRequest,
): Promise<ImagePicker.ImagePickerAsset[] | typeof PERMISSION_DENIED> {
  const isCamera = request.source === 'camera';
  const permission = isCamera
    ? await ImagePicker.requestCameraPermissionsAsync()
    : await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return PERMISSION_DENIED;
  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: request.kinds.map((kind) => `${kind}s` as const),
    allowsEditing: request.allowsTrimming ?? false,
    allowsMultipleSelection: request.maxCount > 1,
    selectionLimit: request.maxCount,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    videoMaxDuration: MAX_VIDEO_DURATION_SEC,
  };
  const result = isCamera
    ? await ImagePicker.launchCameraAsync(options)
    : await ImagePicker.launchImageLibraryAsync(options);
  return result.assets ?? [];
}

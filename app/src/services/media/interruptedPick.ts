// Android can destroy the app's activity while its camera or picker is open. The app then starts
// again at Home, and the result arrives through getPendingResultAsync instead of the promise.
import type { UnknownOutputParams } from 'expo-router';
import { getPendingResultAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { createStoredValue } from '../storage/storedValue';
import { pickAssets, type PickRequest } from './pickAssets';

export interface PickOrigin {
  userId: string | undefined;
  pathname: string;
  params: UnknownOutputParams;
}

export interface RecoveredPick {
  origin: PickOrigin;
  request: PickRequest;
  assets: ImagePickerAsset[];
}

const openPick = createStoredValue<Omit<RecoveredPick, 'assets'>>('openPick');

function logStorageFailure(error: unknown): void {
  console.warn('The record of the open picker could not be updated', error);
}

/** Calls `pickAssets`, and keeps `origin` stored while the picker is open. */
export async function pickRecoverableAssets(
  request: PickRequest,
  origin: PickOrigin,
): ReturnType<typeof pickAssets> {
  if (Platform.OS !== 'android') return pickAssets(request);
  await openPick.write({ origin, request }).catch(logStorageFailure);
  try {
    return await pickAssets(request);
  } finally {
    await openPick.remove().catch(logStorageFailure);
  }
}

/** Returns, once, what the member picked before the activity was destroyed. */
export async function takeInterruptedPick(userId: string): Promise<RecoveredPick | null> {
  const pick = await openPick.read();
  if (pick?.origin.userId !== userId) return null;
  const result = await getPendingResultAsync();
  // The record stays, because the result may not have been delivered yet.
  if (!result) return null;
  await openPick.remove().catch(logStorageFailure);
  if ('code' in result) throw new Error(`getPendingResultAsync failed: ${result.message}`);
  return result.assets && { ...pick, assets: result.assets };
}

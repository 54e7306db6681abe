import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/errorMessages';
import { pickRecoverableAssets } from '../../services/media/interruptedPick';
import type { LocalMedia } from '../../services/media/localMedia';
import {
  PERMISSION_DENIED,
  type pickAssets,
  type MediaSource,
  type PickRequest,
} from '../../services/media/pickAssets';
import { showErrorToast } from '../../services/toast';
import { usePickOrigin } from './usePickRecovery';

export type PickerState =
  | { status: 'idle' }
  | { status: 'picking' }
  | { status: 'importing'; position: number; count: number }
  | { status: 'denied'; source: MediaSource }
  | { status: 'failed'; message: string };

interface MediaPicker {
  state: PickerState;
  /** `readAssets` replaces the system's picker. */
  pickMedia(request: PickRequest, readAssets?: typeof pickAssets): Promise<void>;
}

/** Calls `onPicked` with the accepted files. A refused file does not discard the others. */
export function useMediaPicker(onPicked: (items: LocalMedia[]) => void): MediaPicker {
  const { t } = useTranslation('media');
  const [state, setState] = useState<PickerState>({ status: 'idle' });
  const origin = usePickOrigin();
  const openSystemPicker: typeof pickAssets = (request) => pickRecoverableAssets(request, origin);

  async function runPicker(
    request: PickRequest,
    readAssets: typeof pickAssets,
  ): Promise<PickerState> {
    const assets = await readAssets(request);
    if (assets === PERMISSION_DENIED) return { status: 'denied', source: request.source };
    const { importAsset } = await import('../../services/media/importAsset');
    // Browsers and older Android pickers ignore the selection limit.
    const count = Math.min(assets.length, request.maxCount);
    let message = count < assets.length ? t('picker.tooMany', { count }) : null;
    const items: LocalMedia[] = [];
    for (const [index, asset] of assets.slice(0, count).entries()) {
      setState({ status: 'importing', position: index + 1, count });
      try {
        items.push(await importAsset(asset));
      } catch (error) {
        message = describeError(error);
      }
    }
    if (message && items.length === 0) return { status: 'failed', message };
    if (message) showErrorToast(message);
    if (items.length > 0) onPicked(items);
    return { status: 'idle' };
  }

  async function pickMedia(request: PickRequest, readAssets = openSystemPicker): Promise<void> {
    setState({ status: 'picking' });
    try {
      setState(await runPicker(request, readAssets));
    } catch {
      setState({ status: 'failed', message: t(`picker.failed.${request.source}`) });
    }
  }

  return { state, pickMedia };
}

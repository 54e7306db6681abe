import { postTypeSchema } from '@sumbi/core/posts/post';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmHost';
import { showErrorToast } from '../../services/toast';
import { useLogbookState } from '../logbook/useLogbook';
import { usePlace, usePlaces } from '../places/placeStore';
import { isDraftLocked, type DraftEditor } from './draftEditor';
import { convertPlace, createEmptyDraft, hasDraftContent } from './postDraft';
import { useDiveReader } from './useDiveReader';

export type ComposeParams = Partial<Record<'type' | 'diveId' | 'siteId' | 'resortId', string>>;

/** Prefills the draft from the route's parameters. It asks before it replaces an unfinished post. */
export function useDraftPreset(
  editor: DraftEditor,
  { type, diveId, siteId, resortId }: ComposeParams,
): void {
  const { t } = useTranslation('compose');
  const readDive = useDiveReader();
  const place = usePlace(siteId ?? resortId);
  const hasCatalogue = usePlaces().length > 0;
  const { divesById } = useLogbookState();
  const presetKey = [type, diveId, siteId, resortId].filter(Boolean).join();
  // After a cold start, the log and the catalogue load later than this screen.
  const isDiveReady = !diveId || (divesById.has(diveId) && hasCatalogue);
  const isPlaceReady = !(siteId ?? resortId) || place !== undefined;

  const applyPreset = useEffectEvent(async () => {
    const { draft, submission } = editor.store.getState();
    if (draft.presetKey === presetKey || isDraftLocked(submission)) return;
    const mayReplace =
      !hasDraftContent(draft) ||
      (await confirmAction({
        title: t('draft.replaceTitle'),
        message: t('draft.replaceMessage'),
        confirmLabel: t('draft.startNew'),
        cancelLabel: t('draft.keep'),
        destructive: true,
      }));
    if (!mayReplace) return;
    editor.replaceDraft({
      ...createEmptyDraft(randomUUID()),
      ...(place && convertPlace(place)),
      ...(diveId ? await readDive(diveId) : {}),
      type: postTypeSchema.catch(diveId ? 'story' : 'photo').parse(type),
      presetKey,
    });
  });

  useEffect(() => {
    if (presetKey && isDiveReady && isPlaceReady) applyPreset().catch(showErrorToast);
  }, [presetKey, isDiveReady, isPlaceReady]);
}

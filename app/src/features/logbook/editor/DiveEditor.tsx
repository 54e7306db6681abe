import { useQuery } from '@tanstack/react-query';
import { useId, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '../../../components/confirmDiscard';
import { Notice } from '../../../components/Notice';
import { ErrorState } from '../../../components/states/ErrorState';
import { LoadingState } from '../../../components/states/LoadingState';
import { showErrorToast } from '../../../services/toast';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { discardDraft, getDraftStorage, readDraft, type EditorTarget } from './diveDraft';
import { DiveForm } from './DiveForm';
import { DraftChoice } from './DraftChoice';
import type { DiveFormOptions } from './useDiveForm';

interface DiveEditorProps extends Pick<DiveFormOptions, 'onSaved'> {
  active: ActiveLogbook;
  target: EditorTarget;
  /** True if the diver asked for the values in `target.base`, as with "Next dive". */
  isPrefilled?: boolean;
}

/** Opens the form on the stored draft of `target` if there is one, and on `target` otherwise. */
export function DiveEditor({
  active,
  target,
  isPrefilled,
  onSaved,
}: DiveEditorProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const storage = useMemo(() => getDraftStorage(active.userId, target.id), [active, target.id]);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const [isResumed, setIsResumed] = useState(false);
  const draftQuery = useQuery({
    queryKey: ['diveDraft', active.userId, useId()],
    queryFn: () => readDraft(active, storage),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  async function discardStoredDraft(): Promise<void> {
    await discardDraft(storage).catch(showErrorToast);
    setIsDiscarded(true);
  }

  async function requestDiscard(): Promise<void> {
    if (await confirmDiscard()) await discardStoredDraft();
  }

  if (draftQuery.error) return <ErrorState error={draftQuery.error} onRetry={draftQuery.refetch} />;
  if (draftQuery.isPending) return <LoadingState />;
  const storedDraft = isDiscarded ? null : draftQuery.data;
  const hasSameBase = JSON.stringify(storedDraft?.base) === JSON.stringify(target.base);
  if (storedDraft && isPrefilled && !hasSameBase && !isResumed) {
    return (
      <DraftChoice
        draft={storedDraft}
        onResume={() => setIsResumed(true)}
        onDiscard={discardStoredDraft}
      />
    );
  }
  return (
    <DiveForm
      key={String(isDiscarded)}
      active={active}
      target={target}
      storedDraft={storedDraft}
      storage={storage}
      onSaved={onSaved}
    >
      {storedDraft && (
        <Notice
          icon="history"
          message={t('editor.draftRestored')}
          action={{ label: t('common:discard.confirm'), onPress: requestDiscard }}
        />
      )}
    </DiveForm>
  );
}

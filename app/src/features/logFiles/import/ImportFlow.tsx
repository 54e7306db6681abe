import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/ConfirmHost';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { showToast } from '../../../services/toast';
import type { ActiveLogbook } from '../../logbook/sync/activeLogbook';
import { TaskProgress } from '../TaskProgress';
import { useSlicedTask } from '../useSlicedTask';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';
import { saveImport, undoImport } from './importTransaction';
import { useImportFiles } from './useImportFiles';
import { useImportReview } from './useImportReview';
import { useLastImport } from './useLastImport';

/** Choose files, review them, save, undo. */
export function ImportFlow({ active }: { active: ActiveLogbook }): ReactElement {
  const { t } = useTranslation('logFiles');
  const { status, runTask, cancelTask } = useSlicedTask();
  const importFiles = useImportFiles(runTask);
  const review = useImportReview(importFiles.files);
  const [receipt, storeReceipt] = useLastImport(active.userId);
  const [hasSaved, setHasSaved] = useState(false);
  useDiscardGuard(review.plan.entries.some(({ action }) => action !== 'skip'));

  async function saveDives(): Promise<void> {
    const count = review.plan.entries.filter(({ action }) => action === 'repair').length;
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: t('unrepaired.title', { count }),
        message: t('unrepaired.message'),
        confirmLabel: t('unrepaired.confirm'),
      }));
    if (!isConfirmed) return;
    await runTask(t('import.saving'), async () => {
      const savedReceipt = await saveImport(active.logbook, review.buildChanges());
      importFiles.clearFiles();
      review.resetChoices();
      setHasSaved(true);
      await storeReceipt(savedReceipt);
    });
  }

  async function undoLastImport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('undo.title'),
      message: t('undo.message'),
      confirmLabel: t('undo.action'),
      destructive: true,
    });
    if (!isConfirmed || !receipt) return;
    await runTask(t('undo.progress'), async () => {
      await undoImport(active.logbook, receipt);
      await storeReceipt(null);
      showToast(t('undo.done'));
    });
  }

  if (status) return <TaskProgress {...status} onCancel={cancelTask} />;
  if (importFiles.files.length > 0) {
    return <ImportPreview importFiles={importFiles} review={review} onSave={saveDives} />;
  }
  const actions = { onChooseFiles: importFiles.addFiles, onUndo: undoLastImport };
  if (hasSaved && receipt) return <ImportResult receipt={receipt} {...actions} />;
  return <ImportStart receipt={receipt} {...actions} />;
}

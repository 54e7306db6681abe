import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { routes } from '../../../config/routes';
import type { Logbook } from '../../logbook/sync/logbook';
import { useLogbookState } from '../../logbook/useLogbook';
import { FORMAT_ICONS } from '../formatIcons';
import { IntroCard } from '../IntroCard';
import { TaskProgress } from '../TaskProgress';
import { useSlicedTask } from '../useSlicedTask';
import { EXPORT_FORMATS, useLogExport, type ExportFormat } from './useLogExport';

/** A dive centre asks for the recent pages, not for the whole book. */
const PRINTED_DIVE_COUNTS = [10, 50];

export function ExportOptions({ logbook }: { logbook: Logbook }): ReactElement {
  const { t } = useTranslation('logFiles');
  const diveCount = useLogbookState().orderedDives.length;
  const { status, runTask, cancelTask } = useSlicedTask();
  const exportLog = useLogExport(logbook);
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  const printedCounts = [...PRINTED_DIVE_COUNTS.filter((count) => count < diveCount), diveCount];

  function startExport(format: ExportFormat, count: number): void {
    void runTask(t('export.progress'), (onProgress) => exportLog(format, count, onProgress));
  }

  function chooseFormat(format: ExportFormat): void {
    if (format === 'print' && printedCounts.length > 1) setIsPrintSheetOpen(true);
    else startExport(format, diveCount);
  }

  if (status) return <TaskProgress {...status} onCancel={cancelTask} />;
  if (diveCount === 0) {
    return (
      <ScrollContent>
        <EmptyState
          icon="notebook-outline"
          title={t('export.emptyTitle')}
          hint={t('export.emptyHint')}
          action={{ label: t('import.title'), onPress: () => router.replace(routes.importDives) }}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <IntroCard
        icon="tray-arrow-up"
        title={t('export.headline', { count: diveCount })}
        hint={t('export.hint')}
      />
      <Card flush className="gap-1 py-2">
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`formats.${format}`)}
            subtitle={t(`export.formatHints.${format}`)}
            onPress={() => chooseFormat(format)}
          />
        ))}
      </Card>
      <ActionSheet
        visible={isPrintSheetOpen}
        title={t('formats.print')}
        onClose={() => setIsPrintSheetOpen(false)}
        actions={printedCounts.map((count) => ({
          icon: FORMAT_ICONS.print,
          label: t(count === diveCount ? 'print.allDives' : 'print.latestDives', { total: count }),
          onPress: () => startExport('print', count),
        }))}
      />
    </ScrollContent>
  );
}

import type { ProgressListener } from '@sumbi/core/logFiles/logFile';
import { scaleProgress } from '@sumbi/core/logFiles/slices';
import { getDeviceDate } from '../../../lib/deviceDate';
import { printHtml, shareFile } from '../../../services/files/fileOutput';
import { usePreference } from '../../../stores/preferenceStore';
import { useCurrentUser } from '../../../stores/sessionStore';
import type { Logbook } from '../../logbook/sync/logbook';
import { createCsvFormat } from './csvFormat';
import { usePrintTexts } from './usePrintTexts';

const FORMATTING_SHARE = 0.8;

export const EXPORT_FORMATS = ['backup', 'uddf', 'csv', 'print'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

type LogExporter = (
  format: ExportFormat,
  latestDiveCount: number,
  onProgress: ProgressListener,
) => Promise<void>;

/** Returns a function that writes the latest dives on this device and hands them to the system. */
export function useLogExport(logbook: Logbook): LogExporter {
  const diverName = useCurrentUser()?.displayName ?? '';
  const units = usePreference('units');
  const earlierDiveCount = usePreference('earlierDiveCount');
  const buildPrintTexts = usePrintTexts();

  return async (format, latestDiveCount, onProgress) => {
    const writers = await import('@sumbi/core/logFiles/formats');
    const dives = logbook.store
      .getState()
      .orderedDives.map(({ id, fields }, index) => ({
        id,
        fields,
        diveNo: earlierDiveCount + index + 1,
      }))
      .slice(-latestDiveCount);
    const log = {
      dives,
      diverName,
      readProfiles: logbook.storage.readProfiles,
      onProgress: scaleProgress(onProgress, 0, FORMATTING_SHARE),
    };
    const shareLog = (
      extension: string,
      mimeType: string,
      content: string | string[],
    ): Promise<void> =>
      shareFile({
        name: `sumbi-logbook-${getDeviceDate()}.${extension}`,
        mimeType,
        content,
        onProgress: scaleProgress(onProgress, FORMATTING_SHARE, 1),
      });
    switch (format) {
      case 'backup':
        return shareLog('json', 'application/json', await writers.writeBackup(log));
      case 'uddf':
        return shareLog('uddf', 'application/xml', await writers.writeUddf(log));
      case 'csv':
        return shareLog('csv', 'text/csv', await writers.writeCsv(log, createCsvFormat(units)));
      case 'print':
        return printHtml(await writers.writePrintHtml(log, buildPrintTexts(dives, diverName)));
    }
  };
}

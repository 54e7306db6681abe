import type { CsvOptions, LogFile, ProgressListener } from '@sumbi/core/logFiles/logFile';
import { checkDive, type CheckedDive } from '@sumbi/core/logFiles/review/checkDive';
import { mapInSlices, scaleProgress } from '@sumbi/core/logFiles/slices';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickFiles, type PickedFile } from '../../../services/files/fileInput';
import { showErrorToast } from '../../../services/toast';
import { usePreference } from '../../../stores/preferenceStore';
import { TaskCancelledError } from '../sliceScheduler';
import type { SlicedTask } from '../useSlicedTask';

const READING_SHARE = 0.9;

export interface ImportFile {
  /** New for each reading of the file. */
  id: string;
  source: PickedFile;
  options: CsvOptions;
  /** Null if the file cannot be read, for the reason in `error`. */
  logFile: LogFile | null;
  error?: unknown;
  dives: CheckedDive[];
}

export interface ImportFiles {
  files: ImportFile[];
  addFiles(): Promise<void>;
  /** Reads a CSV again with the diver's answer. */
  changeOptions(file: ImportFile, options: CsvOptions): Promise<void>;
  removeFile(file: ImportFile): void;
  replaceDive(dive: CheckedDive): void;
  clearFiles(): void;
}

async function readImportFile(
  source: PickedFile,
  options: CsvOptions,
  onProgress: ProgressListener,
): Promise<ImportFile> {
  const { readLogFile } = await import('@sumbi/core/logFiles/formats');
  const id = randomUUID();
  await onProgress(0);
  try {
    const logFile = await readLogFile(source, {
      ...options,
      onProgress: scaleProgress(onProgress, 0, READING_SHARE),
    });
    const now = new Date();
    const dives = await mapInSlices(
      logFile.dives,
      (dive, index) => ({
        ...dive,
        ...checkDive(dive.fields, now),
        key: `${id}:${index}`,
        sourceId: id,
      }),
      scaleProgress(onProgress, READING_SHARE, 1),
    );
    return { id, source, options, logFile, dives };
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return { id, source, options, logFile: null, error, dives: [] };
  }
}

/** The files of one import, read and checked. Nothing is saved. */
export function useImportFiles(runTask: SlicedTask['runTask']): ImportFiles {
  const { t } = useTranslation('logFiles');
  const defaultUnits = usePreference('units');
  const [files, setFiles] = useState<ImportFile[]>([]);
  const [pickedFiles] = useState(() => new Set<PickedFile>());
  useEffect(() => () => pickedFiles.forEach((file) => file.discardCopy()), [pickedFiles]);

  function updateFile(id: string, update: (file: ImportFile) => ImportFile): void {
    setFiles((current) => current.map((file) => (file.id === id ? update(file) : file)));
  }

  async function readSources(sources: PickedFile[]): Promise<void> {
    if (sources.length === 0) return;
    for (const source of sources) pickedFiles.add(source);
    await runTask(t('import.reading', { count: sources.length }), async (onProgress) => {
      const addedFiles: ImportFile[] = [];
      for (const [index, source] of sources.entries()) {
        const [start, end] = [index / sources.length, (index + 1) / sources.length];
        addedFiles.push(
          await readImportFile(source, { defaultUnits }, scaleProgress(onProgress, start, end)),
        );
      }
      setFiles((current) => [...current, ...addedFiles]);
    });
  }

  return {
    files,
    addFiles: () => pickFiles().then(readSources, showErrorToast),
    changeOptions: (file, options) =>
      runTask(t('import.reading', { count: 1 }), async (onProgress) => {
        const result = await readImportFile(
          file.source,
          { ...file.options, ...options },
          onProgress,
        );
        updateFile(file.id, () => result);
      }),
    removeFile: (file) => setFiles((current) => current.filter(({ id }) => id !== file.id)),
    replaceDive: (dive) =>
      updateFile(dive.sourceId, (file) => ({
        ...file,
        dives: file.dives.map((other) => (other.key === dive.key ? dive : other)),
      })),
    clearFiles: () => setFiles([]),
  };
}

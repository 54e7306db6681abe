import type { ProgressListener } from '@sumbi/core/logFiles/logFile';
import { mapInSlices } from '@sumbi/core/logFiles/slices';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

export interface OutputFile {
  name: string;
  mimeType: string;
  /** Pass a large file in parts, to stay below the engine's limit on string length. */
  content: string | string[];
  /** Awaited between parts, because each write blocks. */
  onProgress?: ProgressListener;
}

function getOutputDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Hands a UTF-8 text file to the user: the share sheet on a phone, a download on the web. */
export async function shareFile({
  name,
  mimeType,
  content,
  onProgress,
}: OutputFile): Promise<void> {
  const file = new File(getOutputDirectory(), name);
  file.create({ overwrite: true, intermediates: true });
  await mapInSlices([content].flat(), (part) => file.write(part, { append: true }), onProgress);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens the system's print dialog, which can also save a PDF. */
export async function printHtml(html: string): Promise<void> {
  try {
    await Print.printAsync({ html });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

/** Deletes the app's copies of shared files. The receiving app can read one after the sheet closes. */
export async function discardOutputFiles(): Promise<void> {
  const directory = getOutputDirectory();
  if (directory.exists) directory.delete();
}

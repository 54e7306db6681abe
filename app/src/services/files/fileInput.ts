import type { ByteSource } from '@sumbi/core/logFiles/logFile';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedFile extends ByteSource {
  name: string;
  /** Frees the app's copy. The user's own file is not touched. */
  discardCopy(): void;
}

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** Offers every file, because the system has no media type for .ssrf, .uddf or .fit. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return {
      name,
      byteCount: file.size,
      readBytes: async (start, end) => readRange(file, start, end),
      discardCopy() {
        if (file.exists) file.delete();
      },
    };
  });
}

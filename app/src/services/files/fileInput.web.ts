import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './fileInput';

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ name, uri, file }) => ({
    name,
    byteCount: file!.size,
    readBytes: async (start, end) => new Uint8Array(await file!.slice(start, end).arrayBuffer()),
    discardCopy: () => URL.revokeObjectURL(uri),
  }));
}

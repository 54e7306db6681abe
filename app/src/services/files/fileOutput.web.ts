import type { OutputFile } from './fileOutput';

const OBJECT_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

export async function shareFile({ name, mimeType, content }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content].flat(), { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

// expo-print prints the current page on the web and ignores its `html` option.
export async function printHtml(html: string): Promise<void> {
  await discardOutputFiles();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** Removes the last printed document from the page. */
export async function discardOutputFiles(): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

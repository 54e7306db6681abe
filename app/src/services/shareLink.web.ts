import { setStringAsync } from 'expo-clipboard';

function ignoreDismissal(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

/** Opens the browser's share sheet, or copies `url` where there is none. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  if (navigator.share) {
    await navigator.share({ url }).catch(ignoreDismissal);
    return 'shared';
  }
  if (!(await setStringAsync(url))) throw new Error('The browser denied clipboard access.');
  return 'copied';
}

import { Platform, Share } from 'react-native';

/** Opens the system share sheet. Android shares only `message`. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return 'shared';
}

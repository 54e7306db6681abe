import { accountEndpoints } from '@sumbi/core/accounts/endpoints';
import { APP_LINK_PREFIX, MAIL_LINK_PATHS, type MailPurpose } from '@sumbi/core/accounts/mailLinks';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { callApi } from '../../services/api/api';
import { accountRoutes } from './accountRoutes';
import { getGuestPreferences } from './useAuthFlow';

/** Returns the address at which this app receives the link of a mail. */
export async function getRedirectUri(purpose: MailPurpose): Promise<string> {
  const { makeRedirectUri } = await import('expo-auth-session');
  const path = MAIL_LINK_PATHS[purpose];
  return makeRedirectUri({ path, native: APP_LINK_PREFIX + path });
}

export async function requestMail(purpose: MailPurpose, email: string): Promise<void> {
  const redirectUri = await getRedirectUri(purpose);
  const body = { email, redirectUri, locale: getGuestPreferences().locale };
  if (purpose === 'sign_in') await callApi(accountEndpoints.requestMagicLink, { body });
  else if (purpose === 'reset_password')
    await callApi(accountEndpoints.requestPasswordReset, { body });
  else await callApi(accountEndpoints.requestEmailConfirmation, { body: { redirectUri } });
}

/** Requests a mail to the address passed to `mutate`, then opens the form for its code. */
export function useMailRequest(purpose: MailPurpose): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (email: string) => requestMail(purpose, email),
    onSuccess: (_result, email) => router.push(accountRoutes.mailCode(purpose, email)),
  });
}

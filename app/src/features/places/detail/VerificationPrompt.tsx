import type { Site } from '@sumbi/core/places/site';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmHost';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCurrentUser } from '../../../stores/sessionStore';
import { useVerifySite } from '../moderation/moderationQueries';

/** Warns that a catalogue site is unverified, and lets a moderator confirm it. */
export function VerificationPrompt({ site }: { site: Site }): ReactElement | null {
  const { t } = useTranslation('places');
  const isModerator = useCurrentUser()?.roles.includes('moderator');
  const isOnline = useIsOnline();
  const verification = useVerifySite(site.id);
  if (site.isPrivate || site.verifiedAt) return null;

  async function confirmSite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('site.verify'),
      message: t('site.verifyMessage'),
      confirmLabel: t('site.verifyConfirm'),
    });
    if (isConfirmed) verification.mutate();
  }

  return (
    <>
      <Text variant="caption">{t('site.unverifiedHint')}</Text>
      {isModerator && (
        <Button
          variant="secondary"
          icon="check-decagram-outline"
          label={t('site.verify')}
          disabled={!isOnline}
          loading={verification.isPending}
          onPress={confirmSite}
        />
      )}
    </>
  );
}

import type { MemberProfile } from '@sumbi/core/members/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/layout/Columns';
import { useIsOnline } from '../../hooks/useIsOnline';
import { runAsMember } from '../../stores/signInIntentStore';
import { useOpenDirectThread } from '../messages/useOpenThread';
import { FollowButton } from './FollowButton';

export function ProfileActions({ profile }: { profile: MemberProfile }): ReactElement {
  const { t } = useTranslation('members');
  const isOnline = useIsOnline();
  const openThread = useOpenDirectThread();
  return (
    <Columns>
      <FollowButton member={profile} isFollowing={profile.isFollowing} />
      <Button
        variant="secondary"
        label={t('profile.message')}
        disabled={!isOnline}
        loading={openThread.isPending}
        onPress={() => runAsMember(() => openThread.mutate(profile.id))}
      />
    </Columns>
  );
}

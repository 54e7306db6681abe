import type { MemberProfile } from '@sumbi/core/members/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { IdentityCard } from './IdentityCard';
import { ProfileActions } from './ProfileActions';
import { ProfileCounts } from './ProfileCounts';
import { ProfileLayout } from './ProfileLayout';
import { useUnblockMember } from './useBlockMember';

export function OtherProfile({ profile }: { profile: MemberProfile }): ReactElement {
  const { t } = useTranslation('members');
  const unblockMember = useUnblockMember();
  if (profile.isBlocked) {
    return (
      <EmptyState
        icon="account-cancel-outline"
        title={t('block.profileTitle', { name: profile.displayName })}
        hint={t('block.profileHint')}
        action={{
          variant: 'secondary',
          label: t('block.unblock'),
          loading: unblockMember.isPending,
          onPress: () => unblockMember.mutate(profile),
        }}
      />
    );
  }
  return (
    <ProfileLayout author={{ authorHandle: profile.handle }}>
      <IdentityCard member={profile}>
        <ProfileActions profile={profile} />
      </IdentityCard>
      <ProfileCounts handle={profile.handle} />
    </ProfileLayout>
  );
}

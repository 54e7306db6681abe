import type { User } from '@sumbi/core/accounts/user';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { routes } from '../../config/routes';
import { IdentityCard } from './IdentityCard';
import { useMemberProfile } from './memberQueries';
import { ProfileCounts } from './ProfileCounts';
import { ProfileLayout } from './ProfileLayout';
import { ProfileShortcuts } from './ProfileShortcuts';

/** Drawn from the stored account, so that it opens at once and without a signal. */
export function OwnProfile({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('members');
  const { refetch } = useMemberProfile(user.handle);
  // The tab stays mounted while posts and followers change elsewhere.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <ProfileLayout
      author={{ authorId: user.id }}
      emptyPrompt={{
        hint: t('profile.firstPostHint'),
        action: { label: t('profile.writePost'), onPress: () => router.push(routes.compose()) },
      }}
    >
      <IdentityCard member={user}>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('edit.title')}
          onPress={() => router.push(routes.editProfile)}
        />
      </IdentityCard>
      <ProfileCounts handle={user.handle} />
      <ProfileShortcuts />
    </ProfileLayout>
  );
}

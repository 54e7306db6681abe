import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { usePosts } from '../../features/feed/postQueries';
import { MemberMenu } from '../../features/members/MemberMenu';
import { useMemberProfile } from '../../features/members/memberQueries';
import { OtherProfile } from '../../features/members/OtherProfile';
import { OwnProfile } from '../../features/members/OwnProfile';
import { useCurrentUser } from '../../stores/sessionStore';

export default function MemberScreen(): ReactElement {
  const { t } = useTranslation('members');
  const handle = useLocalSearchParams<{ handle: string }>().handle.toLowerCase();
  const user = useCurrentUser();
  const profileQuery = useMemberProfile(handle);
  // The media grid loads in parallel with the profile.
  usePosts({ authorHandle: handle, hasMedia: true });
  // The id still matches after the viewer changes their handle from this screen.
  if (user && (user.handle === handle || user.id === profileQuery.data?.id)) {
    return (
      <Screen title={`@${user.handle}`}>
        <OwnProfile user={user} />
      </Screen>
    );
  }
  return (
    <Screen
      title={`@${handle}`}
      actions={
        profileQuery.data && <MemberMenu title={t('profile.options')} member={profileQuery.data} />
      }
    >
      <QueryContent query={profileQuery}>
        {(profile) => <OtherProfile profile={profile} />}
      </QueryContent>
    </Screen>
  );
}

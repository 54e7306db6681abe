import type { MemberSummary } from '@sumbi/core/accounts/user';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Avatar } from '../../components/media/Avatar';
import { routes } from '../../config/routes';
import { FollowButton } from './FollowButton';

const AVATAR_SIZE = 44;

interface MemberRowProps {
  member: MemberSummary & { isFollowing?: boolean };
  /** Defaults to opening the member's profile. */
  onPress?(): void;
  /** Defaults to a follow button when `member.isFollowing` is known. */
  trailing?: ReactNode;
}

export function MemberRow({ member, onPress, trailing }: MemberRowProps): ReactElement {
  const followButton =
    member.isFollowing === undefined ? undefined : (
      <FollowButton compact member={member} isFollowing={member.isFollowing} />
    );
  return (
    <ListRow
      title={member.displayName}
      subtitle={`@${member.handle}`}
      leading={<Avatar member={member} size={AVATAR_SIZE} />}
      trailing={trailing === undefined ? followButton : trailing}
      onPress={onPress ?? (() => router.push(routes.member(member.handle)))}
    />
  );
}

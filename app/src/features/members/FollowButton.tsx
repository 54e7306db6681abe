import type { MemberSummary } from '@sumbi/core/accounts/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCurrentUser } from '../../stores/sessionStore';
import { runAsMember } from '../../stores/signInIntentStore';
import { setFollowing, useIsFollowing } from './followStore';

interface FollowButtonProps {
  member: Pick<MemberSummary, 'id' | 'displayName'>;
  /** The state in the response that the caller shows. A later change on this device overrides it. */
  isFollowing: boolean;
  /** A pill, for list rows and post headers. */
  compact?: boolean;
  className?: string;
}

/** Renders nothing for the viewer's own account. */
export function FollowButton(props: FollowButtonProps): ReactElement | null {
  const { member, compact, className } = props;
  const { t } = useTranslation('members');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isFollowing = useIsFollowing(member.id, props.isFollowing);
  if (user?.id === member.id) return null;

  const controlProps = {
    label: t(isFollowing ? 'follow.following' : 'follow.follow'),
    accessibilityLabel: t(isFollowing ? 'follow.followingMember' : 'follow.followMember', {
      name: member.displayName,
    }),
    disabled: !isOnline,
    onPress: () => runAsMember(() => void setFollowing(member.id, !isFollowing)),
  };
  if (compact) return <Pill {...controlProps} selected={!isFollowing} />;
  return (
    <Button
      {...controlProps}
      variant={isFollowing ? 'secondary' : 'primary'}
      className={className}
    />
  );
}

import type { MemberSummary } from '@sumbi/core/accounts/user';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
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
}

/** Renders nothing for the viewer's own account. */
export function FollowButton(props: FollowButtonProps): ReactElement | null {
  const { member, compact } = props;
  const { t } = useTranslation('members');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isFollowing = useIsFollowing(member.id, props.isFollowing);
  if (user?.id === member.id) return null;

  const label = t(isFollowing ? 'follow.following' : 'follow.follow');
  const controlProps = {
    accessibilityLabel: t(isFollowing ? 'follow.followingMember' : 'follow.followMember', {
      name: member.displayName,
    }),
    disabled: !isOnline,
    onPress: () => runAsMember(() => void setFollowing(member.id, !isFollowing)),
  };
  if (!compact) {
    const variant = isFollowing ? 'secondary' : 'primary';
    return <Button {...controlProps} label={label} variant={variant} />;
  }
  const { background, foreground } = TONES[isFollowing ? 'neutral' : 'accent'];
  return (
    <Touchable {...controlProps} className="min-h-12 min-w-12 justify-center">
      <View className={clsx('rounded-full border border-border px-3.5 py-2', background)}>
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

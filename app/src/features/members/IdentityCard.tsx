import type { MemberSummary } from '@sumbi/core/accounts/user';
import type { MemberProfile } from '@sumbi/core/members/endpoints';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Avatar } from '../../components/media/Avatar';
import { Text } from '../../components/Text';
import { ProfileBanner } from './ProfileBanner';

interface IdentityCardProps {
  member: MemberSummary & Pick<MemberProfile, 'bio' | 'certLevel'> & { followsViewer?: boolean };
  /** The buttons at the foot of the card. */
  children: ReactNode;
}

export function IdentityCard({ member, children }: IdentityCardProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const handle = `@${member.handle}`;
  return (
    <Card flush>
      <ProfileBanner />
      <View className="gap-3 px-4 pb-4">
        <View className="flex-row items-start gap-3">
          <View className="-ml-1 -mt-9 rounded-full border-4 border-card bg-card">
            <Avatar member={member} size={80} />
          </View>
          <View className="flex-1">
            <Text variant="title" role="heading" aria-level={2}>
              {member.displayName}
            </Text>
            <Text variant="caption">{handle}</Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Badge
            tone="accent"
            icon="certificate-outline"
            label={t(`common:certLevels.${member.certLevel}`)}
          />
          {member.membership === 'active' && (
            <Badge tone="success" icon="star-four-points" label={t('profile.membershipBadge')} />
          )}
          {member.followsViewer && <Badge label={t('profile.followsYou')} />}
        </View>
        {member.bio !== '' && <Text selectable>{member.bio}</Text>}
        {children}
      </View>
    </Card>
  );
}

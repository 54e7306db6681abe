import { GIGABYTE, MEDIA_QUOTA_BYTES } from '@sumbi/core/media/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SeaScene } from '../../components/SeaScene';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentUser } from '../../stores/sessionStore';

const QUOTAS_GB = {
  member: MEDIA_QUOTA_BYTES.activeMember / GIGABYTE,
  standard: MEDIA_QUOTA_BYTES.standard / GIGABYTE,
};

function useStatusDetail(): string {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  const user = useCurrentUser();
  if (!user?.membershipUntil) return t('status.invitation');
  const date = formatDate(user.membershipUntil);
  return t(user.membership === 'active' ? 'status.activeUntil' : 'status.endedOn', { date });
}

export function MembershipStatusCard(): ReactElement {
  const { t } = useTranslation('payments');
  const membership = useCurrentUser()?.membership ?? 'none';
  const statusDetail = useStatusDetail();
  return (
    <Card flush className="pb-2">
      <View className="mb-2 justify-end gap-0.5 px-4 pb-4 pt-28">
        <View className="absolute inset-0">
          <SeaScene />
        </View>
        <Text variant="title" color="onMedia" role="heading" aria-level={2}>
          {t(`status.${membership}`)}
        </Text>
        <Text variant="caption" color="onMedia">
          {statusDetail}
        </Text>
      </View>
      <ListRow
        icon="star-four-points-outline"
        title={t('benefits.badge')}
        subtitle={t('benefits.badgeHint')}
      />
      <ListRow
        icon="cloud-upload-outline"
        title={t('benefits.quota', QUOTAS_GB)}
        subtitle={t('benefits.quotaHint', QUOTAS_GB)}
      />
      <Text variant="caption" className="px-4 py-2">
        {t('benefits.alwaysFree')}
      </Text>
    </Card>
  );
}

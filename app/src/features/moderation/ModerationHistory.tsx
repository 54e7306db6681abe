import type { ModerationAction } from '@sumbi/core/moderation/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PagedList } from '../../components/layout/PagedList';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { ActionCredit } from './ActionCredit';
import { useModerationActions } from './moderationQueries';

const ACTION_TILES: Record<ModerationAction['action'], { icon: IconName; tone: Tone }> = {
  hide: { icon: 'eye-off-outline', tone: 'danger' },
  auto_hide: { icon: 'eye-off-outline', tone: 'warning' },
  restore: { icon: 'eye-outline', tone: 'success' },
  dismiss: { icon: 'flag-off-outline', tone: 'neutral' },
  approve: { icon: 'check', tone: 'success' },
  reject: { icon: 'close', tone: 'danger' },
};

export function ModerationHistory(): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <PagedList
      query={useModerationActions()}
      getKey={(action) => action.id}
      renderItem={(action) => (
        <Card className="flex-row items-center">
          <IconTile {...ACTION_TILES[action.action]} />
          <View className="flex-1">
            <Text variant="strong">
              {t(`targets.${action.targetType}`)}
              {action.subjectName && ` · ${action.subjectName}`}
            </Text>
            <ActionCredit action={action} />
          </View>
        </Card>
      )}
      emptyState={{ icon: 'history', title: t('history.emptyTitle'), hint: t('history.emptyHint') }}
    />
  );
}

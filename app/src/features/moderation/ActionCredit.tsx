import type { ModerationAction } from '@sumbi/core/moderation/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

/** Says what was decided, by whom and when. */
export function ActionCredit({ action }: { action: ModerationAction }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatDateTime } = useFormatters();
  const name = action.moderator?.displayName ?? t('formerModerator');
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="caption" color="body">
        {t(`credits.${action.action}`, { name })}
      </Text>
      <Text variant="caption">{formatDateTime(action.createdAt)}</Text>
    </View>
  );
}

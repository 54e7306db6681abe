import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ClipProblem } from './useClipSource';

const PROBLEM_ICONS: Record<ClipProblem, IconName> = {
  failed: 'alert-circle-outline',
  stalled: 'wifi-strength-1-alert',
  unsupported: 'movie-cog-outline',
  removed: 'video-off-outline',
};

interface ClipProblemNoticeProps {
  problem: ClipProblem;
  onRetry(): void;
}

export function ClipProblemNotice({ problem, onRetry }: ClipProblemNoticeProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  return (
    <View
      role="status"
      className="w-[62%] max-w-[280px] items-center gap-2 rounded-card bg-media p-4"
    >
      <Icon name={PROBLEM_ICONS[problem]} size={26} color="onMedia" />
      <Text variant="caption" color="onMedia" className="text-center">
        {t(`problems.${problem}`)}
      </Text>
      {problem !== 'removed' && (
        <Button label={t('common:actions.retry')} onPress={onRetry} className="mt-1 self-stretch" />
      )}
    </View>
  );
}

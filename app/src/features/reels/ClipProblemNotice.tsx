import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useWindowLayout } from '../../hooks/useWindowLayout';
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

/** Drawn above the centre of the clip, clear of a reel's author and caption. */
export function ClipProblemNotice({ problem, onRetry }: ClipProblemNoticeProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { isShort } = useWindowLayout();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 min-h-[68%] items-center justify-center pt-2"
    >
      <View
        role="status"
        className={clsx(
          'w-[62%] max-w-[280px] items-center gap-2 rounded-card bg-media',
          isShort ? 'flex-row p-3' : 'p-4',
        )}
      >
        {!isShort && <Icon name={PROBLEM_ICONS[problem]} size={26} color="onMedia" />}
        <Text variant="caption" color="onMedia" className={isShort ? 'flex-1' : 'text-center'}>
          {t(`problems.${problem}`)}
        </Text>
        {problem !== 'removed' && <Button label={t('common:actions.retry')} onPress={onRetry} />}
      </View>
    </View>
  );
}

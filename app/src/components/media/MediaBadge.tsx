import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../config/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface MediaBadgeProps {
  label: string;
  icon?: IconName;
  className?: string;
}

/** A short label that stays readable over any photo or video. */
export function MediaBadge({ label, icon, className }: MediaBadgeProps): ReactElement {
  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-full bg-scrim px-2 py-1', className)}
    >
      {icon && <Icon name={icon} size={14} color="onMedia" />}
      <Text
        variant="label"
        color="onMedia"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

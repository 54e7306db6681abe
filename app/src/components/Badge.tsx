import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A read-only state or fact. */
export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View
        className={clsx('shrink flex-row items-center gap-1 rounded-full px-2.5 py-1', background)}
      >
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../config/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', color: 'title' },
  outlined: { className: 'border border-border bg-inset', color: 'title' },
  overMedia: { className: 'bg-scrim', color: 'onMedia' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  disabled?: boolean;
  badgeCount?: number;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', color, disabled, badgeCount = 0 } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full"
    >
      <View
        className={clsx(
          'h-10 w-10 items-center justify-center rounded-full',
          VARIANTS[variant].className,
        )}
      >
        <Icon name={icon} color={color ?? VARIANTS[variant].color} />
      </View>
      <CountBadge count={badgeCount} className="absolute right-0.5 top-0.5" />
    </Touchable>
  );
}

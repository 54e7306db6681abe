import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** An unread count. The parent's accessible label must include it. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1',
        className,
      )}
    >
      <Text variant="micro" color="card" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  accessory?: ReactNode;
  className?: string;
}

export function SectionTitle({ title, accessory, className }: SectionTitleProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-2', className)}>
      <Text variant="heading" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

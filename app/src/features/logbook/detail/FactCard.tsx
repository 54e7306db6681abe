import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';

export interface Fact {
  icon: IconName;
  label: string;
  /** Null hides the fact. */
  value: ReactNode;
  isWide?: boolean;
}

/** A card of tiles, two to a row. Without any recorded fact it renders nothing. */
export function FactCard({ title, facts }: { title: string; facts: Fact[] }): ReactElement | null {
  const isTextLarge = useIsTextLarge();
  const recordedFacts = facts.filter((fact) => fact.value !== null);
  if (recordedFacts.length === 0) return null;
  return (
    <Card title={title}>
      <View className="flex-row flex-wrap gap-2">
        {recordedFacts.map(({ icon, label, value, isWide }) => (
          <View
            key={label}
            accessible
            className={clsx(
              'grow gap-1 rounded-control bg-inset px-3 py-2.5',
              isWide || isTextLarge ? 'basis-full' : 'basis-[40%]',
            )}
          >
            <View className="flex-row items-center gap-1.5">
              <Icon name={icon} size={16} color="accent" />
              <Text variant="caption" className="shrink">
                {label}
              </Text>
            </View>
            {typeof value === 'string' ? <Text variant="strong">{value}</Text> : value}
          </View>
        ))}
      </View>
    </Card>
  );
}

import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { DiveFigures } from './DiveFigures';
import { SyncBadge } from './SyncBadge';
import { useDiveTexts } from './useDiveTexts';

interface DiveCardProps {
  dive: LocalDive;
  diveNo: number;
  onPress(): void;
  selected?: boolean;
}

export function DiveCard({ dive, diveNo, onPress, selected }: DiveCardProps): ReactElement {
  const { formatTitle, formatStart } = useDiveTexts();
  const isNarrow = useIsNarrow();
  return (
    <Card testID="dive-card" selected={selected} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="min-h-12 min-w-12 items-center justify-center rounded-2xl bg-accentTint px-1.5">
          <Text variant="strong" color="accent">{`#${diveNo}`}</Text>
        </View>
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {formatTitle(dive.fields)}
            </Text>
            {!isNarrow && <SyncBadge dive={dive} />}
          </View>
          <Text variant="caption">{formatStart(dive.fields)}</Text>
        </View>
      </View>
      <DiveFigures fields={dive.fields} hasProfile={dive.sampleCount > 0} />
      {isNarrow && <SyncBadge dive={dive} />}
    </Card>
  );
}

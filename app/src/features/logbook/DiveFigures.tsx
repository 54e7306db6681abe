import type { DiveFields } from '@sumbi/core/dives/dive';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useDiveTexts } from './useDiveTexts';

// A recycled list row keeps its icons, so they need not render again.
const StaticIcon = memo(Icon);

function Figure({ icon, value }: { icon: IconName; value: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <StaticIcon name={icon} size={16} color="accent" />
      <Text variant="strong">{value}</Text>
    </View>
  );
}

interface DiveFiguresProps {
  fields: Partial<DiveFields>;
  hasProfile?: boolean;
}

/** Depth, time and temperature in one row, each only if it was recorded. */
export function DiveFigures({ fields, hasProfile }: DiveFiguresProps): ReactElement {
  const { maxDepthM = null, bottomMin = null, waterTempC = null, media = [] } = fields;
  const { formatMeasurement } = useFormatters();
  const { formatMinutes } = useDiveTexts();
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        {maxDepthM !== null && (
          <Figure icon="arrow-collapse-down" value={formatMeasurement(maxDepthM, 'length')} />
        )}
        {bottomMin !== null && <Figure icon="timer-outline" value={formatMinutes(bottomMin)} />}
        {waterTempC !== null && (
          <Figure icon="thermometer" value={formatMeasurement(waterTempC, 'temperature')} />
        )}
      </View>
      {media.length > 0 && <StaticIcon name="image-outline" size={16} color="muted" />}
      {hasProfile && <StaticIcon name="watch" size={16} color="muted" />}
    </View>
  );
}

import type { DiveFields } from '@sumbi/core/dives/dive';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { FIELD_ICONS } from './fieldIcons';
import { useDiveTexts } from './useDiveTexts';

function Figure({ icon, value }: { icon: IconName; value: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} color="accent" />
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
          <Figure icon={FIELD_ICONS.maxDepthM} value={formatMeasurement(maxDepthM, 'length')} />
        )}
        {bottomMin !== null && (
          <Figure icon={FIELD_ICONS.bottomMin} value={formatMinutes(bottomMin)} />
        )}
        {waterTempC !== null && (
          <Figure
            icon={FIELD_ICONS.waterTempC}
            value={formatMeasurement(waterTempC, 'temperature')}
          />
        )}
      </View>
      {media.length > 0 && <Icon name="image-outline" size={16} color="muted" />}
      {hasProfile && <Icon name="watch" size={16} color="muted" />}
    </View>
  );
}

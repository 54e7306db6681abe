import type { MapItem } from '@sumbi/core/places/mapItems';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../../config/tokens';
import { useTheme } from '../../../hooks/useTheme';

const PIN_COLORS: Record<MapItem['kind'], ColorName> = {
  site: 'accent',
  resort: 'resort',
  dives: 'success',
};

interface PinShapeProps {
  kind: MapItem['kind'];
  size: number;
  children?: ReactNode;
}

/** A blue circle for a site, an orange square for a resort and a teal circle for the member's dives. */
export function PinShape({ kind, size, children }: PinShapeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: kind === 'resort' ? size * 0.28 : size / 2,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors[PIN_COLORS[kind]],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

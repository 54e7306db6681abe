import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../config/tokens';
import { useTheme } from '../hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text provides the accessible name. */
export function renderGlyph(glyph: { name: string; size: number; color?: string }): ReactElement {
  const { name, size, color } = glyph;
  return <MaterialCommunityIcons aria-hidden name={name as IconName} size={size} color={color} />;
}

export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'body',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return renderGlyph({ name, size, color: colors[color] });
});

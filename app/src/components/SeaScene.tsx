import { memo, useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../config/tokens';
import { useTheme } from '../hooks/useTheme';
import { BUBBLES, CORALS, FISH, KELPS, LIGHT_RAYS, SCENE_SIZE, SHAPES } from './seaShapes';

const SILHOUETTE_COLOR = darkColors.onAccent;
const GLINT_COLOR = darkColors.accent;

function Diver(): ReactElement {
  return (
    <G transform="translate(868 138) rotate(-14) scale(0.92)">
      <G fill="none" stroke={SILHOUETTE_COLOR} strokeLinecap="round" strokeLinejoin="round">
        {SHAPES.diverStrokes.map(([path, strokeWidth]) => (
          <Path key={path} d={path} strokeWidth={strokeWidth} />
        ))}
        <Path d={SHAPES.diverTank} stroke={darkColors.warning} strokeWidth={10} />
        <Path d={SHAPES.diverMask} stroke={GLINT_COLOR} strokeWidth={4.5} />
      </G>
      <Path d={SHAPES.diverFins} fill={SILHOUETTE_COLOR} />
    </G>
  );
}

function Reef(): ReactElement {
  return (
    <G fill={SILHOUETTE_COLOR}>
      <Path d={SHAPES.farReef} opacity={0.3} />
      {KELPS.map((transform) => (
        <Path key={transform} d={SHAPES.kelp} transform={transform} opacity={0.6} />
      ))}
      <G fill="none" stroke={SILHOUETTE_COLOR} strokeWidth={4.5} strokeLinecap="round">
        {CORALS.map((transform) => (
          <Path key={transform} d={SHAPES.coral} transform={transform} />
        ))}
      </G>
      <Path d={SHAPES.nearReef} />
    </G>
  );
}

/** A diver above a reef. It fills its parent, and a narrow window shows the middle of it. */
export const SeaScene = memo(function SeaScene(): ReactElement {
  const { isDark, colors } = useTheme();
  // On the web, gradient ids are shared with the hidden screens below this one.
  const waterId = useId();
  const rayId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={waterId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.brandEnd} />
          <Stop offset={0.42} stopColor={colors.brandStart} />
          <Stop offset={1} stopColor={colors.brandStart} stopOpacity={0.45} />
        </LinearGradient>
        <LinearGradient id={rayId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.onMedia} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.onMedia} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect {...SCENE_SIZE} fill={SILHOUETTE_COLOR} />
      <Rect {...SCENE_SIZE} fill={`url(#${waterId})`} opacity={isDark ? 0.62 : 0.92} />
      {LIGHT_RAYS.map((path) => (
        <Path key={path} d={path} fill={`url(#${rayId})`} />
      ))}
      <G fill={SILHOUETTE_COLOR} opacity={0.32}>
        <Path d={SHAPES.manta} transform="translate(470 130) rotate(62)" />
        <Path d={SHAPES.manta} transform="translate(1180 110) rotate(-70) scale(0.6)" />
      </G>
      <G fill={GLINT_COLOR} opacity={0.55}>
        {FISH.map((transform) => (
          <Path key={transform} d={SHAPES.fish} transform={transform} />
        ))}
      </G>
      <Reef />
      <Diver />
      <G fill={colors.onMedia} fillOpacity={0.2} stroke={colors.onMedia} strokeOpacity={0.7}>
        {BUBBLES.map(([cx, cy, radius]) => (
          <Circle key={cy} cx={cx} cy={cy} r={radius} />
        ))}
      </G>
    </Svg>
  );
});

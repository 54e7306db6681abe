import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_MARK } from '../config/brandMark';
import { useTheme } from '../hooks/useTheme';

export function BrandMark({ size = 42 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.brandStart, colors.brandEnd]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={BRAND_MARK.wavePaths.join(' ')}
          fill="none"
          stroke={colors.onMedia}
          strokeWidth={BRAND_MARK.waveStrokeWidth}
          strokeLinecap="round"
        />
        {BRAND_MARK.bubbles.map((bubble) => (
          <Circle key={bubble.cx} {...bubble} fill={colors.onMedia} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

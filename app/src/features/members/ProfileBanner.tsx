import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 76;

/** A strip of sea whose front wave is the card below it. */
export function ProfileBanner(): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.brandStart, colors.brandEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ height: HEIGHT - 1 }}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox="0 0 360 76"
        preserveAspectRatio="none"
        style={{ flexShrink: 0 }}
      >
        <Path
          d="M0 44C70 20 120 62 190 46S310 16 360 34V76H0Z"
          fill={colors.onMedia}
          opacity={0.16}
        />
        <Path d="M0 58C60 44 130 76 210 64S320 46 360 54V76H0Z" fill={colors.card} />
      </Svg>
    </LinearGradient>
  );
}

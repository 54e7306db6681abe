import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 52;
const STROKE_WIDTH = 2;

/** The outline of a dive, from depths at equal time intervals. */
export function ProfileLine({ depthsM }: { depthsM: number[] }): ReactElement {
  const { colors } = useTheme();
  const [width, measureWidth] = useMeasuredWidth();
  const scaleX = (width - STROKE_WIDTH * 2) / (depthsM.length - 1);
  const scaleY = (HEIGHT - STROKE_WIDTH * 2) / Math.max(...depthsM, 1);
  const points = depthsM
    .map((depthM, index) => `${STROKE_WIDTH + index * scaleX} ${STROKE_WIDTH + depthM * scaleY}`)
    .join('L');
  return (
    <View onLayout={measureWidth} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`M${points}V0H${STROKE_WIDTH}Z`} fill={colors.accentTint} />
          <Path
            d={`M${points}`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

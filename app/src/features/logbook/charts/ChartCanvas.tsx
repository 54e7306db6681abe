import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { useFontScale } from '../../../components/fontScale';
import { typeScale } from '../../../config/tokens';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { useTheme } from '../../../hooks/useTheme';
import { FONT_FAMILY } from '../../../services/fonts';

const MAX_LABEL_SCALE = 2;

interface ChartCanvasProps {
  /** Describes the chart to a screen reader. */
  label: string;
  height: number;
  children(width: number): ReactNode;
}

/** An SVG as wide as its parent, with one unit per dp. */
export function ChartCanvas({ label, height, children }: ChartCanvasProps): ReactElement {
  const [width, measureWidth] = useMeasuredWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden"
      style={{ height }}
      onLayout={measureWidth}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

/** SVG text ignores the user's text size, so charts scale their labels and margins by this. */
export function useLabelScale(): number {
  return Math.min(useFontScale(), MAX_LABEL_SCALE);
}

export function ChartLabel(props: TextProps): ReactElement {
  const { colors } = useTheme();
  const labelScale = useLabelScale();
  return (
    <SvgText
      fill={colors.muted}
      fontFamily={FONT_FAMILY}
      fontSize={typeScale.micro.fontSize * labelScale}
      {...props}
    />
  );
}

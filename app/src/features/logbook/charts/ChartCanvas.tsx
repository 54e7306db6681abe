import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { typeScale } from '../../../config/tokens';
import { useTheme } from '../../../hooks/useTheme';
import { FONT_FAMILY } from '../../../services/fonts';

interface ChartCanvasProps {
  /** Describes the chart to a screen reader. */
  label: string;
  height: number;
  children(width: number): ReactNode;
}

/** An SVG as wide as its parent, with one unit per dp. */
export function ChartCanvas({ label, height, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden"
      style={{ height }}
      // A screen that is covered on the web measures 0, which must not discard the drawing.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function ChartLabel(props: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors.muted}
      fontFamily={FONT_FAMILY}
      fontSize={typeScale.micro.fontSize}
      {...props}
    />
  );
}

import type { ReactElement, Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { layout, radii } from '../../config/tokens';
import { useTheme } from '../../hooks/useTheme';
import { applyFontScale, useFontScale } from '../fontScale';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

const MULTILINE_MIN_HEIGHT = 112;
const SUFFIX_WIDTH = 44;
const FONT_SIZE = 16;
const LINE_HEIGHT = 24;
const VERTICAL_PADDING = 12;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, keyof FieldProps | 'mode' | 'theme' | 'ref'> & {
    ref?: Ref<NativeTextInput>;
    /** A unit shown at the end of the field. */
    suffix?: string;
  };

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, className, suffix, ref, ...inputProps } = props;
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const sizeStyle = inputProps.multiline
    ? { minHeight: MULTILINE_MIN_HEIGHT }
    : { height: Math.max(layout.touchTarget, LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING) };
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <TextInput
          ref={ref as Ref<never>}
          mode="outlined"
          // Paper's default stops the text from growing at 1.5 times its size.
          maxFontSizeMultiplier={0}
          aria-label={label}
          error={Boolean(error)}
          placeholderTextColor={colors.muted}
          outlineStyle={{ borderRadius: radii.control }}
          contentStyle={
            inputProps.multiline
              ? { paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING }
              : { minWidth: 0, ...(suffix ? { paddingRight: SUFFIX_WIDTH * fontScale } : {}) }
          }
          style={applyFontScale([{ backgroundColor: colors.card, fontSize: FONT_SIZE }, sizeStyle])}
          {...inputProps}
        />
        {suffix ? (
          <Text color="muted" className="pointer-events-none absolute right-3">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

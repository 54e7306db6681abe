import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { layout, radii, type ColorName } from '../config/tokens';
import { useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  text: { background: null, foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

/** Built on Paper's ripple instead of its Button, which truncates a label that needs two lines. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, disabled, loading } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <View className={props.className}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={() => onPress()}
        style={{
          flexGrow: 1,
          minHeight: layout.touchTarget,
          justifyContent: 'center',
          borderRadius: radii.control,
          backgroundColor: background ? colors[background] : 'transparent',
          opacity: disabled ? 0.4 : 1,
        }}
      >
        <View className="flex-row items-center justify-center gap-2 px-4 py-2">
          {loading && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
          {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
          <Text variant="strong" color={foreground} className="shrink text-center">
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

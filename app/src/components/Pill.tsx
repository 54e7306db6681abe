import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '../services/haptics';
import { useFontScale } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** The touch target is taller than the drawn pill, so rows of pills need no vertical gap. */
export function Pill(props: PillProps): ReactElement {
  const { label, onPress, selected = false, icon, role = 'button', disabled } = props;
  const fontScale = useFontScale();
  const foreground = selected ? 'onAccent' : 'body';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className="min-h-12 min-w-12 max-w-full justify-center rounded-full"
    >
      <View
        className={clsx(
          'min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          selected ? 'border-accent bg-accent' : 'border-border bg-inset',
        )}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          numberOfLines={fontScale > 1 ? 2 : 1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

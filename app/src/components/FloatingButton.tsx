import type { ReactElement } from 'react';
import { FAB } from 'react-native-paper';
import { layout } from '../config/tokens';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from './Icon';

const SIZE = 58;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export function FloatingButton({
  icon,
  label,
  onPress,
  disabled,
}: FloatingButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FAB
      icon={icon}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      customSize={SIZE}
      color={colors.onAccent}
      style={{
        position: 'absolute',
        right: layout.gutter,
        bottom: layout.gutter,
        borderRadius: SIZE / 2,
        backgroundColor: disabled ? colors.border : colors.accent,
      }}
    />
  );
}

import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-notifications';
import { layout } from '../config/tokens';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { toastRef, type ToastData } from '../services/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_TOAST_WIDTH = 480;
// Clears the bottom menu and a floating button above it.
const MENU_OFFSET = 148;
// Clears a form's footer.
const FOOTER_OFFSET = 80;

interface ToastMessageProps extends ToastData {
  message: string;
  onHide(): void;
}

function ToastMessage({ message, tone, action, onHide }: ToastMessageProps): ReactElement {
  const { width } = useWindowDimensions();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-title px-4"
      style={{ maxWidth: Math.min(MAX_TOAST_WIDTH, width - 2 * layout.gutter) }}
    >
      <Icon
        name={tone === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
        size={20}
        color="card"
      />
      <Text color="card" className="shrink py-3">
        {message}
      </Text>
      {action && (
        <Touchable
          className="min-h-12 min-w-12 items-end justify-center"
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <Text variant="strong" color="card" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const restingOffset = useWindowLayout().hasRail ? FOOTER_OFFSET : MENU_OFFSET;
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced), []);
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible && Platform.OS === 'android' ? height : 0,
  );
  // The library fixes its width at start-up, so the parent centres it after a rotation.
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center">
      <Toast
        ref={toastRef}
        animationDuration={isMotionReduced ? 0 : undefined}
        offsetBottom={Math.max(insets.bottom + restingOffset, keyboardHeight + FOOTER_OFFSET)}
        renderToast={({ message, data, onHide }) => (
          <ToastMessage {...data} message={message} onHide={onHide} />
        )}
      />
    </View>
  );
}

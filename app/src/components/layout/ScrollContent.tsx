import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../config/tokens';

interface ScrollContentProps {
  children: ReactNode;
  /** The main action. It stays visible, above the keyboard too. */
  footer?: ReactNode;
  maxWidth?: number;
}

/** A centred, padded, scrolling column that keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  footer,
  maxWidth = layout.contentMaxWidth,
}: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + layout.focusedFieldMargin}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, alignItems: 'center' }}
      >
        <View className="w-full grow gap-4 p-4" style={{ maxWidth }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="items-center border-t border-border bg-bar"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View className="w-full gap-2 px-4 py-3" style={{ maxWidth }}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

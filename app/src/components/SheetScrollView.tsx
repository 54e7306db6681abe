import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { layout } from '../config/tokens';

interface SheetScrollViewProps {
  className: string;
  children: ReactNode;
}

/** Keeps the focused field visible when the keyboard shrinks the sheet. */
export function SheetScrollView({ className, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField(event: LayoutChangeEvent): void {
    // Android's scroll view and browsers do this themselves.
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    const focusedField = TextInput.State.currentlyFocusedInput();
    focusedField?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + layout.focusedFieldMargin - viewportHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(y, top)), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}

import { clsx } from 'clsx';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../config/tokens';
import { useModalBehavior } from '../hooks/useModalBehavior';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SectionTitle } from './SectionTitle';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /**
   * Rendered in a portal, outside the route. Keep the state of text inputs in a child component:
   * state held above the portal arrives a render late, which breaks composed input.
   */
  children: ReactNode;
  /** `padded` and `flush` scroll and fit their content. `fill` is full height, for a list. */
  contentLayout?: 'padded' | 'flush' | 'fill';
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  children,
  contentLayout = 'padded',
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowLayout().hasRail;
  const panelRef = useRef<View>(null);
  useModalBehavior(panelRef, onClose);
  return (
    <FadeInView style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <View
          pointerEvents="box-none"
          className={clsx(
            'flex-1 items-center',
            isCentered ? 'justify-center pb-4' : 'justify-end',
          )}
          style={{ paddingTop: insets.top + layout.gutter }}
        >
          <View
            ref={panelRef}
            role="dialog"
            aria-modal
            aria-label={title}
            tabIndex={-1}
            onAccessibilityEscape={onClose}
            className={clsx(
              'w-full shrink overflow-hidden border border-border bg-card web:outline-none',
              isCentered ? 'max-w-[520px] rounded-sheet' : 'rounded-t-sheet',
              contentLayout === 'fill' && 'h-[640px]',
            )}
            style={{ paddingBottom: isCentered ? 0 : insets.bottom }}
          >
            <SectionTitle
              title={title}
              accessory={<IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
              className="pl-5 pr-2 pt-3"
            />
            {contentLayout === 'fill' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <SheetScrollView
                className={contentLayout === 'padded' ? 'gap-3 px-5 pb-5 pt-1' : 'px-1 pb-3'}
              >
                {children}
              </SheetScrollView>
            )}
            {footer && <View className="gap-2 border-t border-border px-5 py-3">{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </FadeInView>
  );
}

/** A bottom sheet on a phone and a centred dialog on a wide window. */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.visible) return null;
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

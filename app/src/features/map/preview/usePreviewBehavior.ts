import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { useHardwareBack } from '../../../hooks/useHardwareBack';

export interface PreviewBehaviorOptions {
  panelRef: RefObject<View | null>;
  title: string;
  onClose(): void;
}

/** Announces the preview to screen readers, and closes it with Android's back button. */
export function usePreviewBehavior({ title, onClose }: PreviewBehaviorOptions): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  useHardwareBack(onClose);
}

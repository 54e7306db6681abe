import { createRef } from 'react';
import type Toast from 'react-native-toast-notifications';
import { describeError } from '../lib/errorMessages';

const TOAST_DURATION_MS = 3500;
const LONG_TOAST_DURATION_MS = 7000;

export interface ToastData {
  tone: 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export const toastRef = createRef<Toast>();

export function hideToasts(): void {
  toastRef.current?.hideAll();
}

function presentToast(message: string, data: ToastData): void {
  const needsAttention = data.tone === 'error' || data.action;
  hideToasts();
  toastRef.current?.show(message, {
    data,
    duration: needsAttention ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function showToast(message: string, action?: ToastData['action']): void {
  presentToast(message, { tone: 'info', action });
}

/** Shows a thrown error in the user's language, or a string as it is. */
export function showErrorToast(error: unknown): void {
  presentToast(typeof error === 'string' ? error : describeError(error), { tone: 'error' });
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../components/ConfirmHost';

/**
 * Asks before a screen with unsaved input is closed. Call the returned function after a save, to
 * leave without the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isReleased.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.keepEditing'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirmDiscard } from '../components/confirmDiscard';

/**
 * Asks before a screen with unsaved input is closed. Call the returned function after a save, to
 * leave without the question.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { PickOrigin, RecoveredPick } from '../../services/media/interruptedPick';
import { usePickOrigin, useRecoveredPickStore } from './usePickRecovery';

function matchesOrigin(current: PickOrigin, { userId, pathname, params }: PickOrigin): boolean {
  return (
    current.userId === userId &&
    current.pathname === pathname &&
    Object.entries(params).every(([name, value]) => String(current.params[name]) === String(value))
  );
}

interface RecoveredPickReceiverProps {
  pick: RecoveredPick;
  onReceive(pick: RecoveredPick): void;
}

/** Takes `pick` if this is the screen that it was started on. */
export function RecoveredPickReceiver({ pick, onReceive }: RecoveredPickReceiverProps): null {
  const isOrigin = matchesOrigin(usePickOrigin(), pick.origin);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isOrigin || !isFocused) return;
    useRecoveredPickStore.setState({ pick: null });
    onReceive(pick);
  }, [isOrigin, isFocused, pick, onReceive]);
  return null;
}

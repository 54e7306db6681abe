import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { settlePendingAction } from '../../stores/signInIntentStore';

export default function AuthLayout(): ReactElement {
  // The layout unmounts however the flow ends: completed, or left by a button, gesture or the menu.
  useEffect(() => settlePendingAction, []);
  return <Stack screenOptions={{ headerShown: false }} />;
}

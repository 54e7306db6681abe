import { router } from 'expo-router';
import { routes } from '../config/routes';
import { useSessionStore } from './sessionStore';

let pendingAction: (() => void) | null = null;

/** Runs `action` for a member. A guest is sent to Sign-in, and `action` runs after they return. */
export function runAsMember(action: () => void): void {
  if (useSessionStore.getState().user) {
    action();
    return;
  }
  pendingAction = action;
  router.push(routes.signIn);
}

/** Returns and clears the action that led to Sign-in. */
export function takePendingAction(): (() => void) | null {
  const action = pendingAction;
  pendingAction = null;
  return action;
}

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

/** Runs the action that led to Sign-in, or drops it if the guest did not become a member. */
export function settlePendingAction(): void {
  const action = pendingAction;
  pendingAction = null;
  if (useSessionStore.getState().user?.profileComplete) action?.();
}

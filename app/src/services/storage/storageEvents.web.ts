/** Calls `listener` when another tab changes a stored value. */
export function subscribeToExternalWrites(listener: () => void): void {
  window.addEventListener('storage', listener);
}

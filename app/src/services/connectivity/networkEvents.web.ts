export function subscribeToNetwork(listener: (isConnected: boolean) => void): void {
  window.addEventListener('online', () => listener(true));
  window.addEventListener('offline', () => listener(false));
  listener(navigator.onLine);
}

export function cacheAppForOffline(): void {
  // Only the built app has a service worker, and only a secure origin can register it.
  if (process.env.NODE_ENV !== 'production' || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .catch((error: unknown) => console.warn('Service worker registration failed', error));
}

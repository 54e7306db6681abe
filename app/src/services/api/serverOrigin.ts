let defaultOrigin: string | undefined = globalThis.location?.origin;

/** Sets the origin that is used when EXPO_PUBLIC_API_URL is not set. */
export function setDefaultServerOrigin(origin: string): void {
  defaultOrigin = origin;
}

/** Returns the server's origin, such as `https://sumbi.example`. */
export function getServerOrigin(): string {
  const origin = process.env.EXPO_PUBLIC_API_URL || defaultOrigin;
  if (!origin) throw new Error('EXPO_PUBLIC_API_URL must be set when a phone app is built.');
  return origin.replace(/(\/api)?\/*$/, '');
}

/** Returns the absolute URL of `path`, which is relative to `/api`. */
export function getApiUrl(path: string): string {
  return `${getServerOrigin()}/api${path}`;
}

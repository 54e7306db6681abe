/** Only one instance of a phone app runs, so nothing else writes to its storage. */
export function subscribeToExternalWrites(_listener: () => void): void {}

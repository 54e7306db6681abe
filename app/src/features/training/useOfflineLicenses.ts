export function useOfflineLicenses(): void {}

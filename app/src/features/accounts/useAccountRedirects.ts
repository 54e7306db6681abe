export function useAccountRedirects(): void {}

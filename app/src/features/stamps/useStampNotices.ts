export function useStampNotices(): void {}

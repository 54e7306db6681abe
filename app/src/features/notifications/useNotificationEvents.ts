export function useNotificationEvents(): void {}

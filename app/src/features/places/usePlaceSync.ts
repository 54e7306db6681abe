export function usePlaceSync(): void {}

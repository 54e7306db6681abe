export function useBookingSync(): void {}

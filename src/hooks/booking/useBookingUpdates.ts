export function useBookingUpdates(): void {}

export function usePendingMessageDelivery(): void {}

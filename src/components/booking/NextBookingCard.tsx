export function NextBookingCard(): null {
  return null;
}

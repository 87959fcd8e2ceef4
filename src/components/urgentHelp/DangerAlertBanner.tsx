export function DangerAlertBanner(): null {
  return null;
}

export function NotificationTopicsCard(): null {
  return null;
}

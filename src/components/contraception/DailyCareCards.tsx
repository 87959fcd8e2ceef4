export function DailyCareCards(): null {
  return null;
}

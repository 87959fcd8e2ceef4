export function SupplementCard(): null {
  return null;
}

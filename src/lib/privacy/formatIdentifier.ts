/** Groups a normalized phone number in pairs, as people write it here. An e-mail address is unchanged. */
export function formatIdentifier(identifier: string): string {
  if (identifier.includes('@')) {
    return identifier;
  }
  return identifier.match(/^\+\d{3}|\d{1,2}/g)?.join('\u00a0') ?? identifier;
}

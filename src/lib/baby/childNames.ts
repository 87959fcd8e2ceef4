import type { TFunction } from 'i18next';

import type { Birth, Child } from './births';

export function getChildName(t: TFunction, { name, birthOrder, isMultipleBirth }: Child): string {
  return name ?? (isMultipleBirth ? t('baby.numbered', { birthOrder }) : t('baby.unnamed'));
}

/** Returns "Afi", "Afi et Kodjo" or "Afi, Kodjo et Ama". Hermes has no Intl.ListFormat. */
export function joinChildNames(t: TFunction, { children }: Birth): string {
  const names = children.map((child) => getChildName(t, child));
  const last = names.pop() ?? '';
  return names.length > 0 ? t('baby.nameList', { first: names.join(', '), last }) : last;
}

/** An account that opens on this phone without a new sign-in. Screens show only its `number`. */
export interface LocalAccount {
  id: string;
  number: number;
}

export function hasLocalAccount(accounts: LocalAccount[], id: string): boolean {
  return accounts.some((account) => account.id === id);
}

/** Adds `id` under the lowest free number. The other accounts keep theirs. */
export function addLocalAccount(accounts: LocalAccount[], id: string): LocalAccount[] {
  if (hasLocalAccount(accounts, id)) {
    return accounts;
  }
  const usedNumbers = new Set(accounts.map((account) => account.number));
  let number = 1;
  while (usedNumbers.has(number)) {
    number += 1;
  }
  return [...accounts, { id, number }].sort((first, second) => first.number - second.number);
}

export function removeLocalAccount(accounts: LocalAccount[], id: string): LocalAccount[] {
  return accounts.filter((account) => account.id !== id);
}

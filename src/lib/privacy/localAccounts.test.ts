import { addLocalAccount } from './localAccounts';

const SECOND_ACCOUNT = { id: 'b', number: 2 };

it('gives a new account the lowest free number', () => {
  expect(addLocalAccount([SECOND_ACCOUNT], 'c')).toEqual([{ id: 'c', number: 1 }, SECOND_ACCOUNT]);
});

it('keeps the number of a listed account', () => {
  expect(addLocalAccount([SECOND_ACCOUNT], 'b')).toEqual([SECOND_ACCOUNT]);
});

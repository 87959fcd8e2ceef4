import type { Dependencies } from '../../src/dependencies.ts';
import { ensureUser, TEST_LOGIN_DOMAIN } from '../testLogins.ts';

export async function seedBookings(dependencies: Dependencies): Promise<void> {
  await ensureUser(dependencies, { email: `member@${TEST_LOGIN_DOMAIN}`, displayName: 'Afi' });
}

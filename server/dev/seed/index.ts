import type { Dependencies } from '../../src/dependencies.ts';
import { seedBookings } from './bookings.ts';
import { seedContent } from './content.ts';

/** Runs on every start of the development server, so each step is idempotent. */
export async function seedDatabase(dependencies: Dependencies, publicUrl: string): Promise<void> {
  await seedBookings(dependencies);
  await seedContent(dependencies, publicUrl);
}

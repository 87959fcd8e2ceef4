import type { FakeRouter } from '../fakeRouter';

export function addBookingRoutes(_router: FakeRouter): void {}

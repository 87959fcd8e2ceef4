import type { FakeRouter } from '../fakeRouter';

export function addContentRoutes(_router: FakeRouter): void {}

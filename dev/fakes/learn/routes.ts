import type { FakeRouter } from '../fakeRouter';

export function addContentRoutes(router: FakeRouter): void {
  router.setHandler('get', '/content', () => ({
    items: [],
    removedIds: [],
    cursor: 0,
    hasMore: false,
  }));
}

import type { FakeRouter } from '../fakeRouter';

export function addContentRoutes(router: FakeRouter): void {
  router.setHandler('get', '/content', () => ({
    items: [],
    publishedIds: [],
    cursor: 0,
    hasMore: false,
  }));
}

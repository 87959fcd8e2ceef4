import { act } from '@testing-library/react-native';

import { getLibraryStore } from '@/stores/learn/libraryStore';

import { publishContent } from './learnFactories';
import { createTestApp } from './renderApp';

/** Renders `route` for a signed-in member whose phone has cached `items`. */
export async function renderWithContent(route, items, user = {}) {
  const app = createTestApp();
  publishContent(app, items);
  await app.signIn(user);
  await act(() => getLibraryStore(app.runtime, app.account.getProfile()).refreshLibrary());
  await app.renderRoute(route);
  return app;
}

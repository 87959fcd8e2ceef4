import { FAKE_MEDIA_BYTE_COUNT } from '@dev/fakes/learn';

export function buildArticle(fields = {}) {
  return {
    id: 'reusable-cloths',
    kind: 'article',
    language: 'fr',
    country: 'all',
    topic: 'periods',
    title: 'Laver une serviette',
    keywords: [],
    body: [{ type: 'paragraph', spans: [{ text: 'Faites sécher au soleil.' }] }],
    ageBands: [],
    pregnancyWeeks: null,
    review: null,
    mediaUrl: null,
    durationSec: null,
    sizeBytes: null,
    publishedAt: '2027-03-22T00:00:00.000Z',
    ...fields,
  };
}

export function buildEpisode(fields = {}) {
  return buildArticle({
    id: 'hiv-testing',
    kind: 'audio',
    topic: 'sti',
    title: 'Le test du VIH',
    mediaUrl: 'https://media.example.org/hiv-testing.m4a',
    durationSec: 300,
    sizeBytes: FAKE_MEDIA_BYTE_COUNT,
    ...fields,
  });
}

export function buildStation(kind) {
  const mediaUrl = `https://media.example.org/${kind}.m3u8`;
  return buildArticle({ id: kind, kind, title: `Station ${kind}`, mediaUrl });
}

export function buildAnnouncement(fields = {}) {
  return buildArticle({
    id: 'testing-week',
    kind: 'announcement',
    topic: 'sti',
    title: 'Semaine du dépistage',
    ...fields,
  });
}

/** Makes the in-memory server report a new content revision at which `items` are all that is published. */
export function publishContent({ server }, items) {
  server.revisions.content += 1;
  server.setHandler('get', '/content', ({ query }) => ({
    items: items.filter((item) => item.language === query.language),
    publishedIds: items.map((item) => item.id),
    cursor: server.revisions.content,
    hasMore: false,
  }));
}

export function listContentRequests({ server }) {
  return server.requests.filter((request) => request.path === '/content');
}

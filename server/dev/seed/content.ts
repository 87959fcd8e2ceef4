import path from 'node:path';

import type { Dependencies } from '../../src/dependencies.ts';
import type { ContentDraft } from '../../src/modules/content/parseContentFile.ts';
import { importContent } from '../../src/modules/content/publish.ts';
import { readContentFiles } from '../../src/modules/content/readContentFiles.ts';
import { refreshContentRevision } from '../../src/modules/content/revision.ts';
import { LANGUAGES, type Language } from '../../src/shared/profile.ts';
import { MELODY_BYTES, MELODY_DURATION_SEC } from '../media/router.ts';

const LIBRARY_DIRECTORY = path.join(import.meta.dirname, '../../content');

interface Sample extends Pick<ContentDraft, 'id' | 'kind' | 'topic'> {
  country?: ContentDraft['country'];
  mediaFileName?: string;
  title: Record<Language, string>;
  body: Record<Language, string>;
}

const EPISODE = {
  kind: 'audio',
  mediaFileName: 'melody.mp3',
  body: { fr: 'Une mélodie d’essai, sans paroles.', en: 'A test melody, with no words.' },
} as const;

const SAMPLES: Sample[] = [
  {
    ...EPISODE,
    id: 'sample-cycle-episode',
    topic: 'periods',
    title: { fr: 'Parlons des règles', en: 'Let’s talk about periods' },
  },
  {
    ...EPISODE,
    id: 'sample-contraception-episode',
    topic: 'contraception',
    title: { fr: 'Une méthode pour moi', en: 'A method for me' },
  },
  {
    ...EPISODE,
    id: 'sample-baby-episode',
    topic: 'baby',
    title: { fr: 'Les premiers jours avec bébé', en: 'The first days with your baby' },
  },
  {
    id: 'sample-radio',
    kind: 'radio',
    topic: 'help',
    mediaFileName: 'radio.mp3',
    title: { fr: 'Radio d’essai', en: 'Test radio' },
    body: { fr: 'Une mélodie en continu.', en: 'A melody that never stops.' },
  },
  {
    id: 'sample-tv',
    kind: 'tv',
    topic: 'help',
    mediaFileName: 'test-pattern.mp4',
    title: { fr: 'Chaîne d’essai', en: 'Test channel' },
    body: { fr: 'Une mire de 90 secondes.', en: 'A 90-second test pattern.' },
  },
  {
    id: 'sample-announcement',
    kind: 'announcement',
    topic: 'sti',
    country: 'TG',
    title: { fr: 'Pensez au dépistage', en: 'Think about getting tested' },
    body: {
      fr: 'Annonce d’essai : demandez un test à votre centre de santé.',
      en: 'Test announcement: ask your health centre for a test.',
    },
  },
];

function buildDraft(sample: Sample, language: Language, publicUrl: string): ContentDraft {
  const { id, kind, topic, country = 'all', mediaFileName, title, body } = sample;
  return {
    id,
    language,
    kind,
    country,
    topic,
    title: title[language],
    keywords: [],
    body: body[language],
    ageBands: [],
    pregnancyWeeks: null,
    review: null,
    mediaUrl: mediaFileName ? `${publicUrl}/dev/media/${mediaFileName}` : null,
    durationSec: kind === 'audio' ? MELODY_DURATION_SEC : null,
    sizeBytes: kind === 'audio' ? MELODY_BYTES.length : null,
    publishedAt: undefined,
    isPublished: undefined,
  };
}

/** Publishes the starter library, and samples of the kinds that it does not ship. */
export async function seedContent(dependencies: Dependencies, publicUrl: string): Promise<void> {
  const now = dependencies.clock.now();
  const articles = await readContentFiles([LIBRARY_DIRECTORY], now);
  const samples = LANGUAGES.flatMap((language) =>
    SAMPLES.map((sample) => buildDraft(sample, language, publicUrl)),
  );
  await importContent(dependencies.db, [...articles, ...samples], now);
  await refreshContentRevision(dependencies);
}

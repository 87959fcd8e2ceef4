import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { detectEmergency } from '../../shared/detectEmergency.ts';
import { MAX_MESSAGE_LENGTH } from '../../shared/message.ts';
import { listQueryTerms } from '../../shared/search/searchTerms.ts';
import type { UserRow } from '../account/tables.ts';
import { cardCodes } from '../card/tables.ts';
import type { ChatModel } from './chatModel.ts';
import { containsDose, isDoseRequest } from './doses.ts';
import { getLibrarySearch } from './libraryCache.ts';
import type { LibrarySearch } from './librarySearch.ts';
import { buildPrompt, type PromptInput } from './prompt.ts';
import { buildFixedReply, buildReply } from './replies.ts';
import type { AiReply, AiTurn } from './schemas.ts';
import { listRecentTurns } from './threads.ts';

const HISTORY_TURN_COUNT = 4;
const MAX_CARD_CODE_COUNT = 200;

const modelTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);

async function listCardCodes(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db
    .select()
    .from(cardCodes)
    .where(eq(cardCodes.userId, userId))
    .limit(MAX_CARD_CODE_COUNT);
  return rows.map((row) => row.cardCode);
}

/** Checks the text again, since the term lists may have grown after the turn was stored. */
function isEmergencyTurn(turn: AiTurn): boolean {
  return turn.reply.kind === 'emergency' || detectEmergency(turn.body) !== null;
}

async function loadPromptInput(
  db: Queryable,
  member: UserRow,
  question: string,
  searchLibrary: LibrarySearch,
): Promise<PromptInput> {
  const recentTurns = await listRecentTurns(db, member.id, HISTORY_TURN_COUNT);
  const history = recentTurns.filter((turn) => !isEmergencyTurn(turn));
  const ownMatches = searchLibrary(question, member);
  // A follow-up such as "and for how long?" has the subject of the previous question.
  const matches =
    ownMatches.length > 0 ? ownMatches : searchLibrary(history.at(-1)?.body ?? '', member);
  const { country, language, ageBand, displayName } = member;
  const identifiers = { displayName, cardCodes: await listCardCodes(db, member.id) };
  return { question, country, language, ageBand, matches, history, identifiers };
}

/** Returns null when the model fails or its reply is unusable. */
async function requestModelReply(
  { logger }: Dependencies,
  chatModel: ChatModel,
  input: PromptInput,
): Promise<AiReply | null> {
  logger.info('model call');
  try {
    const text = modelTextSchema.parse(await chatModel.generateReply(buildPrompt(input)));
    if (containsDose(text)) {
      return buildFixedReply('doseReferral', input.language);
    }
    // Models write Markdown emphasis even when told not to, and the app shows plain text.
    return buildReply('model', text.replaceAll('**', ''), input.language, input.matches);
  } catch (error) {
    logger.warn({ error }, 'model failure');
    return null;
  }
}

/** Answers a question that is not an emergency. */
export async function composeReply(
  dependencies: Dependencies,
  member: UserRow,
  question: string,
): Promise<AiReply> {
  const { db, chatModel } = dependencies;
  if (isDoseRequest(question)) {
    return buildFixedReply('doseReferral', member.language);
  }

  const searchLibrary = await getLibrarySearch(dependencies);
  if (chatModel) {
    const input = await loadPromptInput(db, member, question, searchLibrary);
    const modelReply = await requestModelReply(dependencies, chatModel, input);
    if (modelReply) {
      return modelReply;
    }
  }

  const matches = searchLibrary(question, member);
  const [bestMatch] = matches;
  if (bestMatch) {
    const { heading, text } = bestMatch.passage;
    return { ...buildReply('library', text, member.language, matches), heading };
  }
  const hasSubject = listQueryTerms(question).length > 0;
  return buildFixedReply(hasSubject ? 'noAnswer' : 'greeting', member.language);
}

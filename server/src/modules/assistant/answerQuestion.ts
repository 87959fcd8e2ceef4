import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { detectEmergency } from '../../shared/detectEmergency.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { getUser } from '../account/service.ts';
import { composeReply } from './composeReply.ts';
import { buildEmergencyReply } from './replies.ts';
import type { AiQuestion, AiTurn } from './schemas.ts';
import { findTurn, saveTurn } from './threads.ts';

export const QUESTION_RATE_LIMIT: RateLimit = {
  name: 'ai_questions',
  maxCount: 40,
  windowMs: HOUR_MS,
};

export async function answerQuestion(
  dependencies: Dependencies,
  userId: string,
  { id, body, language, isPregnant }: AiQuestion,
): Promise<AiTurn> {
  const { db, clock } = dependencies;
  const storedTurn = await findTurn(db, userId, id);
  if (storedTurn) {
    return storedTurn;
  }

  const sentAt = clock.now();
  const user = await getUser(db, userId);
  const member = { ...user, language: language ?? user.language };
  const category = detectEmergency(body, { isPregnant });
  const emergencyReply = category && buildEmergencyReply(category, member.language);

  try {
    await enforceRateLimit(dependencies, QUESTION_RATE_LIMIT, userId);
  } catch (error) {
    // Past the limit, an emergency still gets its guidance; only its storage is refused.
    if (emergencyReply && error instanceof HttpError) {
      return { id, body, sentAt: sentAt.toISOString(), reply: emergencyReply };
    }
    throw error;
  }

  const reply = emergencyReply ?? (await composeReply(dependencies, member, body));
  return saveTurn(db, member, { id, body, sentAt, reply });
}

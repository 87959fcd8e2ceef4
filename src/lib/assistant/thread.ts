import { MAX_LISTED_TURN_COUNT } from '@shared/assistant';
import { EMERGENCY_CATEGORIES, type EmergencyCategory } from '@shared/emergency/categories';

import type { Schemas } from '@/types/models';

export type AiReply = Schemas['AiReply'];

export interface LocalTurn extends Omit<Schemas['AiTurn'], 'reply'> {
  /** Null until the server has answered. */
  reply: AiReply | null;
  /** The result of this device's own emergency check, which needs no answer. */
  detectedCategory?: EmergencyCategory | null;
}

export type ThreadItem = { id: string; sentAt: string; isOwn: boolean } & (
  | { type: 'question'; turn: LocalTurn }
  | { type: 'reply'; reply: AiReply }
  | { type: 'emergency'; category: EmergencyCategory }
);

export function isUnanswered(turn: LocalTurn): boolean {
  return !turn.reply && !turn.detectedCategory;
}

/** Adds `turn` at the end, in place of its earlier version. */
export function appendTurn(turns: LocalTurn[], turn: LocalTurn): LocalTurn[] {
  return [...turns.filter(({ id }) => id !== turn.id), turn].slice(-MAX_LISTED_TURN_COUNT);
}

/** The server's list replaces what it answered; turns that never reached it stay. */
export function mergeTurns(localTurns: LocalTurn[], serverTurns: LocalTurn[]): LocalTurn[] {
  const serverIds = new Set(serverTurns.map((turn) => turn.id));
  const unsentTurns = localTurns.filter((turn) => !turn.reply && !serverIds.has(turn.id));
  return [...serverTurns, ...unsentTurns].sort(
    (first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt),
  );
}

function listTurnItems(turn: LocalTurn): ThreadItem[] {
  const { id, sentAt, reply } = turn;
  const question: ThreadItem = { id, sentAt, isOwn: true, type: 'question', turn };
  const answer = { id: `${id}/reply`, sentAt, isOwn: false };
  const category = turn.detectedCategory ?? reply?.emergencyCategory;
  if (category) {
    // A newer server may send a category that this version has no guidance for.
    const knownCategory = EMERGENCY_CATEGORIES.includes(category) ? category : 'dangerSign';
    return [question, { ...answer, type: 'emergency', category: knownCategory }];
  }
  return reply ? [question, { ...answer, type: 'reply', reply }] : [question];
}

export function listThreadItems(turns: LocalTurn[]): ThreadItem[] {
  return turns.flatMap(listTurnItems);
}

import { canEditNote } from './bookingTimes.ts';
import { SECOND_MS } from './time.ts';

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_MESSAGE_BATCH_SIZE = 10;
export const MESSAGE_PAGE_SIZE = 100;

/** A refused socket closes with this offset plus the HTTP status of the refusal, such as 4401. */
export const REFUSAL_CLOSE_CODE_OFFSET = 4000;

/** The socket outlasts the consultation while the note can change, so the member sees it at once. */
export const canOpenRoomSocket = canEditNote;

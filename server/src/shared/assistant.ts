export const MAX_QUESTION_LENGTH = 2000;

/** The app shows this many of a thread's latest questions. An export holds all of them. */
export const MAX_LISTED_TURN_COUNT = 50;

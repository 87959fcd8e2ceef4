/** The app shows this many of a thread's latest turns. An export holds all of them. */
export const MAX_LISTED_TURN_COUNT = 50;

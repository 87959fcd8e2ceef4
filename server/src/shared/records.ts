export const MAX_UPLOAD_BATCH_SIZE = 50;

/** The id of record types that exist once per user, whose key is therefore the user id alone. */
export const SINGLETON_RECORD_ID = '00000000-0000-0000-0000-000000000000';

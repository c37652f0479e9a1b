// Apart from the schemas, so that a screen can limit a field without loading zod.

export const MAX_COMMENT_LENGTH = 300;
export const MAX_PICKUP_NOTE_LENGTH = 200;
export const MAX_DISPUTE_NOTE_LENGTH = 500;

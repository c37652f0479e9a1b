// Apart from the schemas, so that a screen can limit a field without loading zod.

export const MAX_COMMENT_LENGTH = 300;
export const MAX_PICKUP_NOTE_LENGTH = 200;
export const MAX_DISPUTE_NOTE_LENGTH = 500;
export const MAX_FIRST_NAME_LENGTH = 40;
export const MAX_TYPED_CODE_LENGTH = 20;
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_LABEL_LENGTH = 200;
export const MAX_PLACE_QUERY_LENGTH = 200;

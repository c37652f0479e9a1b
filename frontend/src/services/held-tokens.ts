import type { Tokens } from '@ride-hailing/domain/api/accounts';

/** A browser's tabs share their tokens, so each call checks whose they are. Those saved by 1.0.0 do not say. */
export type HeldTokens = Tokens & { userId?: string };

export interface Identity {
  userId: string;
  /** One sign-in on one phone; it outlives the rotation of its tokens. */
  sessionId: string;
}

/** Reads an access token, or refuses with UNAUTHENTICATED. */
export type Authenticate = (token: string) => Identity;

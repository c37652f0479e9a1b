import * as api from '../accounts';
import { Done } from '../common';
import type { RouteSpecs } from '../route';

export const ACCOUNT_ROUTES = {
  'POST /auth/otp/request': {
    summary: 'Text a sign-in code',
    isPublic: true,
    body: api.CodeRequest,
    reply: api.CodeSent,
  },
  'POST /auth/otp/verify': {
    summary: 'Sign in with the code',
    isPublic: true,
    body: api.CodeCheck,
    reply: api.SignedIn,
  },
  'POST /auth/refresh': {
    summary: 'Rotate the tokens',
    isPublic: true,
    body: api.RefreshRequest,
    reply: api.Tokens,
  },
  'POST /auth/sign-out': { summary: 'End this session', reply: Done },
  'GET /account': { summary: "The caller's account", reply: api.User },
  'PATCH /account': {
    summary: "Set the name, the mode or a referrer's code",
    body: api.AccountChange,
    reply: api.User,
  },
  'DELETE /account': { summary: 'Delete the account and anonymise its rides', reply: Done },
  'GET /referrals': { summary: "The caller's code and rewards", reply: api.Referrals },
} satisfies RouteSpecs;

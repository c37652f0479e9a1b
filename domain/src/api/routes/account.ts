import * as api from '../accounts';
import { Done } from '../common';
import type { RouteSpecs } from '../route';
import { DeletedTrips, PlaceToSave, SavedPlaceParams, SavedPlaces } from '../saved-places';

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
  'PUT /account/device': {
    summary: "Set this phone's push token and language",
    body: api.Device,
    reply: Done,
  },
  'DELETE /account': { summary: 'Delete the account and anonymise its rides', reply: Done },
  'GET /account/places': { summary: "The caller's Home and Work, where they are set", reply: SavedPlaces },
  'PUT /account/places/:kind': {
    summary: 'Set Home or Work',
    params: SavedPlaceParams,
    body: PlaceToSave,
    reply: SavedPlaces,
  },
  'DELETE /account/places/:kind': {
    summary: 'Remove Home or Work',
    params: SavedPlaceParams,
    reply: SavedPlaces,
  },
  'GET /account/deleted-trips': {
    summary: 'The ends of the latest trips that the caller deleted, for their phones to forget',
    reply: DeletedTrips,
  },
  'GET /referrals': { summary: "The caller's code and rewards", reply: api.Referrals },
} satisfies RouteSpecs;

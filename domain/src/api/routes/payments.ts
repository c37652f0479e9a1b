import { z } from 'zod';
import { BalanceHistory, BalanceQuery } from '../balance';
import { CardSetup, CardSetupRequest, UnusedHold } from '../cards';
import { Done, IdParams } from '../common';
import * as api from '../payments';
import type { RouteSpecs } from '../route';

export const PAYMENT_ROUTES = {
  'GET /payment-methods': { summary: 'Cash and saved cards', reply: z.array(api.PaymentMethod) },
  'POST /payment-methods': { summary: 'Save a card', body: api.NewCard, reply: api.PaymentMethod },
  'POST /payment-methods/:id/favorite': { summary: 'Choose the favorite', params: IdParams, reply: Done },
  'DELETE /payment-methods/:id': { summary: 'Delete a card', params: IdParams, reply: Done },
  'POST /card-setups': {
    summary: "Open the provider's page to save a card",
    body: CardSetupRequest,
    reply: CardSetup,
  },
  'GET /card-setups/:id': { summary: 'How the saving of a card stands', params: IdParams, reply: CardSetup },
  'GET /card-hold': { summary: "The caller's hold that no ride uses yet", reply: UnusedHold },
  'DELETE /card-hold': { summary: 'Release that hold', reply: Done },
  'GET /standing': {
    summary: "What the rider's past rides mean for the next",
    query: api.NextRideQuery,
    reply: api.NextRideTerms,
  },
  'GET /balance': {
    summary: "What moved the caller's balance in a role",
    query: BalanceQuery,
    reply: BalanceHistory,
  },
} satisfies RouteSpecs;

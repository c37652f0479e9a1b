import { z } from 'zod';
import { OutcomeInput, RefundInput, VaultCall, VaultCallPage } from '../cards';
import { CityId, Done, IdempotencyKey, IdParams } from '../common';
import { Driver } from '../drivers';
import { OpenTripBill, OpenTripEnd } from '../open-trip';
import * as api from '../operations';
import { PaymentPreview } from '../payments';
import { Ride } from '../rides';
import type { RouteSpecs } from '../route';

const Keyed = z.looseObject({ 'idempotency-key': IdempotencyKey });
const onRide = { params: IdParams, reply: Ride };
const onDriver = { params: IdParams, reply: Driver };

export const OPERATIONS_ROUTES = {
  'GET /ops/cities': { summary: 'Every city, active or not, with its fare rules', reply: api.PricedCities },
  'PUT /ops/cities/:id': {
    summary: 'Add or change a city',
    params: z.object({ id: CityId }),
    body: api.CityInput,
    reply: api.SavedCity,
  },
  'PUT /ops/fare-rules': { summary: 'Set a tariff', body: api.FareRuleEdit, reply: api.SavedFareRule },

  'GET /ops/drivers': { summary: 'Drivers, newest first', query: api.DriversQuery, reply: api.DriverPage },
  'PUT /ops/drivers': { summary: 'Add or change a driver', body: api.DriverInput, reply: api.SavedDriver },
  'PUT /ops/drivers/:id/photo': {
    ...onDriver,
    summary: "Set a driver's photo: the body is a JPEG, PNG or WebP file",
    takesFile: true,
  },
  'DELETE /ops/drivers/:id/photo': { ...onDriver, summary: "Remove a driver's photo" },
  'GET /ops/people/:id': {
    summary: "A person's balances and driver record",
    params: IdParams,
    reply: api.PersonFile,
  },

  'GET /ops/rides': { summary: 'Rides, newest first', query: api.RidesQuery, reply: api.ListedRidePage },
  'GET /ops/rides/:id': {
    summary: 'A ride with its tariff, trace, offers and events',
    params: IdParams,
    reply: api.RideFile,
  },
  'GET /ops/rides/:id/end': {
    summary: 'What ending a stuck trip would bill',
    params: IdParams,
    reply: OpenTripBill,
  },
  'POST /ops/rides/:id/end': { ...onRide, summary: 'End a stuck trip', body: OpenTripEnd },
  'POST /ops/rides/:id/cancel': { ...onRide, summary: 'Cancel a stuck ride' },
  'POST /ops/rides/:id/review': { ...onRide, summary: "Mark a ride's flags as reviewed" },
  'POST /ops/rides/:id/payment': {
    ...onRide,
    summary: 'Waive, correct or uphold a payment',
    body: api.PaymentDecisionInput,
  },
  'POST /ops/rides/:id/payment/preview': {
    summary: 'What a decision on a payment would move',
    params: IdParams,
    body: api.PaymentDecisionInput,
    reply: PaymentPreview,
  },
  'POST /ops/rides/:id/refund': {
    ...onRide,
    summary: "Send money back to a ride's card",
    headers: Keyed,
    body: RefundInput,
  },
  'GET /ops/charges': {
    summary: 'Calls to the card vault whose outcome stays unknown, newest first',
    query: api.PageQuery,
    reply: VaultCallPage,
  },
  'POST /ops/charges/:id/outcome': {
    summary: 'Record what the provider shows for such a call',
    params: IdParams,
    body: OutcomeInput,
    reply: VaultCall,
  },

  'GET /ops/ledger': {
    summary: "A ride's or a person's latest entries",
    query: api.LedgerQuery,
    reply: api.LedgerPage,
  },
  'GET /ops/balances': {
    summary: "Drivers' unsettled balances",
    query: api.BalancesQuery,
    reply: api.BalancePage,
  },
  'POST /ops/settlements': {
    summary: 'Add an amount to a balance',
    headers: Keyed,
    body: api.SettlementInput,
    reply: Done,
  },
  'GET /ops/rewards': {
    summary: 'Referral rewards, newest first',
    query: api.PageQuery,
    reply: api.RewardPage,
  },

  'GET /ops/changes': {
    summary: 'What operations changed, newest first',
    query: api.PageQuery,
    reply: api.ChangePage,
  },
  'GET /ops/metrics': { summary: "This node's Prometheus metrics" },
  'GET /ops/backup': { summary: 'All stored data, as the .tar.gz file that `restore` reads' },
} satisfies RouteSpecs;

import type { z } from 'zod';
import type { RouteSpec } from './route';
import { ACCOUNT_ROUTES } from './routes/account';
import { AREA_ROUTES } from './routes/areas';
import { DRIVER_ROUTES } from './routes/drivers';
import { OPERATIONS_ROUTES } from './routes/operations';
import { PAYMENT_ROUTES } from './routes/payments';
import { PRICE_ROUTES } from './routes/prices';
import { RIDE_ROUTES } from './routes/rides';
import { SERVICE_ROUTES } from './routes/service';
import { SHARING_ROUTES } from './routes/sharing';

/** Every HTTP route, by its tag in the OpenAPI document. The server and its clients all take their types from here. */
const GROUPS = {
  service: SERVICE_ROUTES,
  account: ACCOUNT_ROUTES,
  areas: AREA_ROUTES,
  prices: PRICE_ROUTES,
  payments: PAYMENT_ROUTES,
  rides: RIDE_ROUTES,
  sharing: SHARING_ROUTES,
  drivers: DRIVER_ROUTES,
  operations: OPERATIONS_ROUTES,
};

type Groups = typeof GROUPS;
type Merged<Union> = (Union extends unknown ? (each: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;
type Routes = Merged<Groups[keyof Groups]>;

export type RouteName = keyof Routes;
type RouteWith<Spec> = { [Name in RouteName]: Routes[Name] extends Spec ? Name : never }[RouteName];
export type PublicRoute = RouteWith<{ isPublic: true }>;
export type OpsRoute = Extract<RouteName, `${string} /ops/${string}`>;
export type UserRoute = Exclude<RouteName, PublicRoute | OpsRoute>;

export const ROUTES = Object.fromEntries(
  Object.entries(GROUPS).flatMap(([tag, routes]) =>
    Object.entries<RouteSpec>(routes).map(([name, spec]) => [name, { ...spec, tag }]),
  ),
) as Record<RouteName, RouteSpec & { tag: string }>;

type Part = 'params' | 'query' | 'headers' | 'body' | 'reply';
type SchemaOf<Name extends RouteName, Of extends Part> =
  Routes[Name] extends Record<Of, infer Schema> ? Schema : never;

/** A part of a call as its sender writes it, or `never` if the route has no such part. */
export type Written<Name extends RouteName, Of extends Part> = z.input<SchemaOf<Name, Of>>;
/** The same once its schema has read it. */
export type Read<Name extends RouteName, Of extends Part> = z.output<SchemaOf<Name, Of>>;
export type ReplyOf<Name extends RouteName> = Read<Name, 'reply'>;

/** A query's numbers are passed as numbers. */
type Unencoded<Fields, Values> = { [Key in keyof Fields]: Values[Key & keyof Values] };
type QueryOf<Name extends RouteName> = Unencoded<Written<Name, 'query'>, Read<Name, 'query'>>;

type Field<Key extends Part, Value> = [Value] extends [never]
  ? { [_ in Key]?: never }
  : Record<never, never> extends Value
    ? { [_ in Key]?: Value }
    : Record<Key, Value>;

/** What a client gives to call a route. */
export type CallOf<Name extends RouteName> = Field<'params', Read<Name, 'params'>> &
  Field<'query', QueryOf<Name>> &
  Field<'headers', Written<Name, 'headers'>> &
  Field<'body', Routes[Name] extends { takesFile: true } ? Blob : Written<Name, 'body'>>;

/** A client function's last argument, which can be left out where the route needs nothing. */
export type CallArguments<Name extends RouteName, Options> =
  object extends CallOf<Name> ? [call?: CallOf<Name> & Options] : [call: CallOf<Name> & Options];

/** Throws if the reply is not what the contract promises, as from a server of another release. */
export function readReply<Name extends RouteName>(name: Name, reply: unknown): ReplyOf<Name> {
  return ROUTES[name].reply?.parse(reply) as ReplyOf<Name>;
}

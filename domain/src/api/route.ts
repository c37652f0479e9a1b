import type { z } from 'zod';

/** One HTTP route, under its name in the contract, such as `POST /rides/:id/cash`. */
export interface RouteSpec {
  summary: string;
  /** Needs no token. Any other route needs the operations token under /ops, and a signed-in user elsewhere. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  /** With names in lower case. */
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file, not JSON. */
  takesFile?: true;
  /** Left out where the reply is not JSON. */
  reply?: z.ZodType;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type RouteSpecs = Record<`${Method} /${string}`, RouteSpec>;

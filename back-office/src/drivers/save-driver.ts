import type { Driver } from '@ride-hailing/domain/api/drivers';
import type { DriverInput, PersonFile } from '@ride-hailing/domain/api/operations';
import { found } from '@ride-hailing/domain/refusal';
import type { z } from 'zod';
import { request } from '../api/request';

type DriverFields = z.input<typeof DriverInput>;

export function readPerson(id: string): Promise<PersonFile> {
  return request('GET /ops/people/:id', { params: { id } });
}

export function putDriver(body: DriverFields): Promise<Driver> {
  return request('PUT /ops/drivers', { body });
}

/** Starts from the record as it is now, so that a page left open cannot undo a colleague's suspension. */
export async function changeDriver(userId: string, changes: Partial<DriverFields>): Promise<Driver> {
  const driver = found((await readPerson(userId)).driver);
  return putDriver({ ...driver, firstName: driver.firstName ?? '', ...changes });
}

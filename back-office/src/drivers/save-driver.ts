import { Driver } from '@ride-hailing/domain/api/drivers';
import { PersonFile, type DriverInput } from '@ride-hailing/domain/api/operations';
import { found } from '@ride-hailing/domain/refusal';
import type { z } from 'zod';
import { request } from '../api/request';

type DriverFields = z.input<typeof DriverInput>;

export function readPerson(id: string): Promise<PersonFile> {
  return request(PersonFile, `/people/${encodeURIComponent(id)}`);
}

export function putDriver(body: DriverFields): Promise<Driver> {
  return request(Driver, '/drivers', { method: 'PUT', body });
}

/** Starts from the record as it is now, so that a page left open cannot undo a colleague's suspension. */
export async function changeDriver(userId: string, changes: Partial<DriverFields>): Promise<Driver> {
  const driver = found((await readPerson(userId)).driver);
  return putDriver({ ...driver, firstName: driver.firstName ?? '', ...changes });
}

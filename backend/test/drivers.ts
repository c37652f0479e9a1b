import type { Driver } from '@ride-hailing/domain/api/drivers';
import { ops, type Person } from './people';
import type { TestServer } from './server';

/** Operations change part of a driver's record. */
export async function editDriver(server: TestServer, driver: Person, changes: Partial<Driver>) {
  const { verificationStatus, vehicle, kinds, cityId } = await driver.get('/driver');
  const record = { phone: driver.phone, firstName: 'Karim', verificationStatus, vehicle, kinds, cityId };
  return ops(server, 'PUT', '/ops/drivers', { ...record, ...changes });
}

import type { City } from '@ride-hailing/domain/api/areas';
import { type CityInput } from '@ride-hailing/domain/api/operations';
import { found, invalidField, Refusal } from '@ride-hailing/domain/refusal';
import { request } from '../api/request';

function putCity(body: CityInput & { id: string }): Promise<City> {
  return request('PUT /ops/cities/:id', { params: { id: body.id }, body });
}

/** Starts from the city as it is now, so that a page left open cannot reopen one that a colleague closed. */
export async function changeCity(id: string, changes: Partial<CityInput>): Promise<City> {
  const { items } = await request('GET /ops/cities');
  return putCity({ ...found(items.find((city) => city.id === id)), ...changes });
}

export function addCity(fields: Omit<CityInput, 'active'> & { id: string }): Promise<City> {
  return putCity({ ...fields, active: false, version: 0 }).catch((error: unknown) => {
    const isTaken = error instanceof Refusal && error.code === 'EDITED_MEANWHILE';
    throw isTaken ? invalidField('id', { type: 'CITY_EXISTS' }) : error;
  });
}

import type { City } from '@ride-hailing/domain/api/areas';
import { type CityInput, type PricedCity } from '@ride-hailing/domain/api/operations';
import { found, invalidField } from '@ride-hailing/domain/refusal';
import { request } from '../api/request';

async function storedCity(id: string): Promise<PricedCity | undefined> {
  return (await request('GET /ops/cities')).items.find((city) => city.id === id);
}

function putCity(body: CityInput & { id: string }): Promise<City> {
  return request('PUT /ops/cities/:id', { params: { id: body.id }, body });
}

/** Starts from the city as it is now, so that a page left open cannot reopen one that a colleague closed. */
export async function changeCity(id: string, changes: Partial<CityInput>): Promise<City> {
  return putCity({ ...found(await storedCity(id)), ...changes });
}

export async function addCity(fields: Omit<CityInput, 'active'> & { id: string }): Promise<City> {
  if (await storedCity(fields.id)) throw invalidField('id', { type: 'CITY_EXISTS' });
  return putCity({ ...fields, active: false });
}

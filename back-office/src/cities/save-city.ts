import { City } from '@ride-hailing/domain/api/areas';
import { PricedCities, type CityInput, type PricedCity } from '@ride-hailing/domain/api/operations';
import { found, Refusal } from '@ride-hailing/domain/refusal';
import { t } from 'i18next';
import { request } from '../api/request';

async function storedCity(id: string): Promise<PricedCity | undefined> {
  return (await request(PricedCities, '/cities')).items.find((city) => city.id === id);
}

function putCity(body: CityInput & { id: string }): Promise<City> {
  return request(City, `/cities/${body.id}`, { method: 'PUT', body });
}

/** Starts from the city as it is now, so that a page left open cannot reopen one that a colleague closed. */
export async function changeCity(id: string, changes: Partial<CityInput>): Promise<City> {
  return putCity({ ...found(await storedCity(id)), ...changes });
}

export async function addCity(fields: Omit<CityInput, 'active'> & { id: string }): Promise<City> {
  if (await storedCity(fields.id))
    throw new Refusal('INVALID_INPUT', { field: 'id', message: t('problems.cityExists') });
  return putCity({ ...fields, active: false });
}

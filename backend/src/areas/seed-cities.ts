import { CARD_COUNTRIES, LVC_COUNTRY } from '@ride-hailing/domain/vocabulary';
import type { CityRow } from './tables';

type CountryDefaults = Pick<CityRow, 'currency' | 'timeZone' | 'cashStepMinor' | 'referralRewardMinor'>;

const EURO = { currency: 'EUR', cashStepMinor: 1, referralRewardMinor: 500 } as const;
const FRANC = { currency: 'XOF', cashStepMinor: 50, referralRewardMinor: 1000 } as const;

const COUNTRIES = {
  FR: { ...EURO, timeZone: 'Europe/Paris' },
  BE: { ...EURO, timeZone: 'Europe/Brussels' },
  DZ: { currency: 'DZD', cashStepMinor: 1000, referralRewardMinor: 20_000, timeZone: 'Africa/Algiers' },
  AO: { currency: 'AOA', cashStepMinor: 5000, referralRewardMinor: 100_000, timeZone: 'Africa/Luanda' },
  SN: { ...FRANC, timeZone: 'Africa/Dakar' },
  CI: { ...FRANC, timeZone: 'Africa/Abidjan' },
  ML: { ...FRANC, timeZone: 'Africa/Bamako' },
} satisfies Record<string, CountryDefaults>;

type Seed = [
  name: string,
  country: keyof typeof COUNTRIES,
  lat: number,
  lng: number,
  radiusKm: number,
  nameFr?: string,
];

// Centres are from GeoNames (CC BY 4.0). Each radius takes in the city's airports.
const SEEDS: Seed[] = [
  ['Paris', 'FR', 48.8534, 2.3488, 26],
  ['Lyon', 'FR', 45.7485, 4.8467, 21],
  ['Marseille', 'FR', 43.297, 5.3811, 23],
  ['Montpellier', 'FR', 43.6109, 3.8764, 15],
  ['Lille', 'FR', 50.633, 3.0586, 15],
  ['Nice', 'FR', 43.7031, 7.2661, 11],
  ['Bordeaux', 'FR', 44.8404, -0.5805, 15],
  ['Toulouse', 'FR', 43.6043, 1.4437, 15],
  ['Nantes', 'FR', 47.2173, -1.5534, 15],
  ['Strasbourg', 'FR', 48.5839, 7.7455, 13],
  ['Brussels', 'BE', 50.8505, 4.3488, 15, 'Bruxelles'],
  ['Antwerp', 'BE', 51.2205, 4.4003, 14, 'Anvers'],
  ['Ghent', 'BE', 51.05, 3.7167, 12, 'Gand'],
  ['Leuven', 'BE', 50.8796, 4.7009, 9, 'Louvain'],
  ['Algiers', 'DZ', 36.7323, 3.0875, 25, 'Alger'],
  ['Oran', 'DZ', 35.6991, -0.6359, 18],
  ['Luanda', 'AO', -8.8368, 13.2343, 41],
  ['Dakar', 'SN', 14.6937, -17.4441, 43],
  ['Abidjan', 'CI', 5.3544, -4.0017, 22],
  ['Bamako', 'ML', 12.65, -8, 18],
];

export const SEED_CITIES: CityRow[] = SEEDS.map(([name, countryCode, lat, lng, radiusKm, nameFr]) => ({
  ...COUNTRIES[countryCode],
  id: name.toLowerCase(),
  name,
  nameFr: nameFr ?? null,
  countryCode,
  centre: { lat, lng },
  radiusKm,
  serviceKinds: [countryCode === LVC_COUNTRY ? 'LVC' : 'VTC', 'TAXI'],
  cardsAllowed: CARD_COUNTRIES.includes(countryCode),
  active: true,
  vatBp: 0,
  version: 1,
}));

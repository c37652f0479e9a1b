import { CURRENCY_RULES, toMinor } from '@ride-hailing/domain/money';
import type { ServiceKind } from '@ride-hailing/domain/vocabulary';
import { SEED_CITIES } from '../areas/seed-cities';
import type { CityRow } from '../areas/tables';
import type { fareRules } from './tables';

type Rates = [base: number, perKm: number, perMin: number, minimum: number];
type RatesByKind = Partial<Record<ServiceKind, Rates>>;

const FRANC_ZONE: RatesByKind = { VTC: [400, 150, 25, 700], TAXI: [440, 165, 28, 770] };

/** Illustrative, in major units. */
const COUNTRY_RATES: Record<string, RatesByKind> = {
  FR: { VTC: [2.5, 1.2, 0.3, 11], TAXI: [4, 1.25, 0.35, 8] },
  BE: { LVC: [1.5, 1.5, 0.4, 8], TAXI: [2.6, 2.3, 0.6, 8] },
  DZ: { VTC: [100, 30, 4, 200], TAXI: [110, 33, 4.4, 220] },
  AO: { VTC: [450, 250, 30, 900], TAXI: [495, 275, 33, 990] },
  SN: FRANC_ZONE,
  CI: FRANC_ZONE,
  ML: FRANC_ZONE,
};

/** A city's rate per kilometre, as a percentage of its country's. */
const PER_KM_PERCENT: Record<string, number> = {
  lyon: 96,
  marseille: 94,
  montpellier: 90,
  lille: 92,
  nice: 110,
  bordeaux: 95,
  toulouse: 93,
  nantes: 91,
  strasbourg: 97,
  antwerp: 98,
  ghent: 96,
  leuven: 94,
  oran: 90,
  abidjan: 110,
  bamako: 90,
};

function seedRule({ id, countryCode, currency }: CityRow, kind: ServiceKind): typeof fareRules.$inferInsert {
  const [base, perKm, perMin, minimum] = COUNTRY_RATES[countryCode]![kind]!;
  const { unitMinor } = CURRENCY_RULES[currency];
  const perKmUnits = (toMinor(perKm, currency) * (PER_KM_PERCENT[id] ?? 100)) / 100 / unitMinor;
  return {
    cityId: id,
    kind,
    baseMinor: toMinor(base, currency),
    perKmMinor: Math.round(perKmUnits) * unitMinor,
    perMinMinor: toMinor(perMin, currency),
    minimumMinor: toMinor(minimum, currency),
    commissionBp: 1500,
    capacity: 4,
  };
}

export const SEED_FARE_RULES = SEED_CITIES.flatMap((city) =>
  city.serviceKinds.map((kind) => seedRule(city, kind)),
);

import type { CityData } from '@ride-hailing/domain/api/city-data';
import type { CommandLine } from '../platform/settings';
import type { CityRow } from './tables';

// These addresses are only ever shown. Nothing is downloaded unless the operator runs the command.

const EXTRACTS = 'https://download.geofabrik.de';
const FRENCH_ADDRESSES = 'https://adresse.data.gouv.fr/data/ban/adresses/latest/csv';

const FRENCH_CITIES: Partial<Record<string, { region: string; department: string }>> = {
  paris: { region: 'ile-de-france', department: '75' },
  lyon: { region: 'rhone-alpes', department: '69' },
  marseille: { region: 'provence-alpes-cote-d-azur', department: '13' },
  montpellier: { region: 'languedoc-roussillon', department: '34' },
  lille: { region: 'nord-pas-de-calais', department: '59' },
  nice: { region: 'provence-alpes-cote-d-azur', department: '06' },
  bordeaux: { region: 'aquitaine', department: '33' },
  toulouse: { region: 'midi-pyrenees', department: '31' },
  nantes: { region: 'pays-de-la-loire', department: '44' },
  strasbourg: { region: 'alsace', department: '67' },
};

const COUNTRIES: Partial<Record<string, string>> = {
  FR: 'europe/france',
  BE: 'europe/belgium',
  MT: 'europe/malta',
  DZ: 'africa/algeria',
  AO: 'africa/angola',
  SN: 'africa/senegal-and-gambia',
  CI: 'africa/ivory-coast',
  ML: 'africa/mali',
};

/** The commands that give a city its streets and its official addresses, as this server's operator would type them. */
export function importCommands(
  { program, isDemo }: CommandLine,
  { id, countryCode }: Pick<CityRow, 'id' | 'countryCode'>,
): NonNullable<CityData['commands']> {
  const command = (source: string): string => `${program} import ${id} ${source}${isDemo ? ' --demo' : ''}`;
  const { region, department } = FRENCH_CITIES[id] ?? {};
  const area = region ? `${COUNTRIES.FR}/${region}` : COUNTRIES[countryCode];
  return {
    extract: command(area ? `${EXTRACTS}/${area}-latest.osm.pbf` : 'EXTRACT.osm.pbf'),
    addresses: department
      ? command(`${FRENCH_ADDRESSES}/adresses-${department}.csv.gz --as addresses-${department}`)
      : null,
  };
}

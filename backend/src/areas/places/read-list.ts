import type { Point } from '@ride-hailing/domain/geo';
import { cityHolds, SAME_PLACE_M, type Circle } from '@ride-hailing/domain/service-area';
import { MAX_LABEL_LENGTH } from '@ride-hailing/domain/text-limits';
import { PLACE_KINDS, type PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { Advance } from '../import/progress';
import { degreesIn, readTable } from '../import/read-table';
import type { RowFault, SkippedRows } from '../import/skipped-rows';
import { hasColumn, listColumnsIn, type Column, type ListColumns } from './list-columns';
import { IMPORTANCE_OF_KIND, labelFrom, middleOf, tidyName, type KnownPlace, type Zone } from './place';
import { PlaceGatherer, SAME_THING_M } from './place-gatherer';
import { kindNamedBy } from './word-meanings';
import { nameKey } from './words';

const MOST_ALIASES = 20;
/** Fewer do not show where its middle is. */
const LEAST_STREETS_OF_TOWN = 10;
/** Of the time taken. The rest goes to hanging houses from their streets. */
const SHARE_OF_READING = 0.9;
const MOST_QUOTED = 40;
/** BeST keeps the addresses that no longer exist. */
const WITHDRAWN = /^(retired|rejected)$/i;
/** GTFS's location types. The higher ones are a station's entrances and corridors. */
const STOP_TYPE = { station: '1', inside: /^[2-4]$/ };
/** A list with a commune's code is a list of communes if almost every row has a code of its own. */
const SHARE_OF_OWN_CODES = 0.9;

class Row {
  constructor(
    private readonly cells: string[],
    private readonly columns: ListColumns,
  ) {}

  has(column: Column): boolean {
    return hasColumn(this.columns, column);
  }

  /** In each language, or "". */
  private translations(column: Column): string[] {
    return this.columns[column].map((at) => (at < 0 ? '' : tidyName(this.cells[at] ?? '')));
  }

  raw(column: Column): string {
    return this.cells[this.columns[column][0]!] ?? '';
  }

  /** Without repeats, and with the language of the row's street first. */
  texts(column: Column): string[] {
    if (!this.has(column)) return [];
    const all = this.translations(column);
    const leading = column === 'town' ? all[this.translations('street').findIndex(Boolean)] : '';
    return [...new Set([leading ?? '', ...all])].filter(Boolean);
  }

  text(column: Column): string {
    return tidyName(this.raw(column));
  }

  /** A number that a spreadsheet may have written as "31 000" or "12.0". */
  code(column: Column): string {
    return this.text(column)
      .replace(/^(\d{1,2})[ .,](?=\d{3}\b)/, '$1')
      .replace(/^(\d+)[.,]0+$/, '$1');
  }

  /** What a message calls it. */
  get title(): string {
    const { name, street } = this.columns;
    const at = [name, street].flatMap((all) => all.find((one) => this.cells[one]) ?? [])[0] ?? -1;
    return labelFrom(this.cells[at] ?? '');
  }
}

function pointIn(row: Row, city: Circle): Point | RowFault {
  const hasPair = row.has('lat') && row.has('lng');
  const [north = '', east = ''] = hasPair
    ? [row.raw('lat'), row.raw('lng')]
    : row.raw('point').split(/;|,\s|,(?=.*\.)/);
  const [lat, lng] = [degreesIn(north, 90), degreesIn(east, 180)];
  if (lat === undefined || lng === undefined) {
    const [cell, what] = lat === undefined ? [north, 'latitude'] : [east, 'longitude'];
    const problem = `${row.title}: "${tidyName(cell).slice(0, MOST_QUOTED)}" is not a ${what} in decimal degrees`;
    return { reason: `without a ${what}`, problem };
  }
  if (cityHolds(city, { lat, lng })) return { lat, lng };
  const hint = cityHolds(city, { lat: lng, lng: lat }) ? '; lat and lng look swapped' : '';
  return {
    reason: hint ? 'with lat and lng swapped' : `outside ${city.id}`,
    // Worded only when asked for, since most rows of a national file end here.
    get problem() {
      return `${row.title}: ${lat}, ${lng} is outside ${city.id}${hint}`;
    },
  };
}

function kindIn(row: Row): PlaceKind {
  if (row.text('stopType') === STOP_TYPE.station) return 'station';
  const word = nameKey(row.raw('kind'));
  return PLACE_KINDS.find((kind) => kind === word) ?? kindNamedBy(word) ?? 'landmark';
}

function zoneIn(row: Row): Zone {
  const towns = row.texts('town');
  return {
    towns: (towns.length > 0 ? [...new Set([...towns, ...row.texts('postTown')])] : []).map(labelFrom),
    postcode: labelFrom(row.code('postcode')) || undefined,
  };
}

/** Some rows of BAN repeat their number in the street's name: 15, p1, "15P1 Rue Pierre Larousse". */
function withoutNumber(street: string, number: string): string {
  const repeated = `${number.replace(' ', '')} `.toLowerCase();
  return /\d.*[a-z]/.test(repeated) && street.toLowerCase().startsWith(repeated)
    ? street.slice(repeated.length)
    : street;
}

function addRow(row: Row, point: Point, gatherer: PlaceGatherer): RowFault | undefined {
  if (row.has('stopId') && STOP_TYPE.inside.test(row.text('stopType'))) {
    return { reason: 'inside stations', problem: `${row.title} is a part of a station` };
  }
  const [names, streets] = [row.texts('name'), row.texts('street')];
  const [name, ...translations] = names.length > 0 ? names : streets;
  if (name === undefined) return { reason: 'with no name', problem: 'no name' };
  if (name.length > MAX_LABEL_LENGTH) {
    return {
      reason: 'with too long a name',
      problem: `the name is longer than ${MAX_LABEL_LENGTH} characters`,
    };
  }
  if (names.length === 0) {
    if (WITHDRAWN.test(row.text('status')))
      return { reason: 'withdrawn', problem: `${name}: the address is withdrawn` };
    const number = `${row.code('number')} ${row.text('suffix')}`.trim();
    gatherer.addHouse(
      { lat: point.lat, lng: point.lng, number, street: withoutNumber(name, number), zone: zoneIn(row) },
      translations,
    );
    return undefined;
  }
  const kind = kindIn(row);
  const aliases = [
    ...translations,
    ...row.texts('longName'),
    ...row.raw('aliases').split(/[|;,]/, MOST_ALIASES),
  ]
    .map(labelFrom)
    .filter((alias) => alias !== '' && alias !== name);
  const place = {
    lat: point.lat,
    lng: point.lng,
    name,
    kind,
    aliases,
    importance: IMPORTANCE_OF_KIND[kind],
    zone: zoneIn(row),
  };
  gatherer.addPlace(place, row.has('stopId') ? SAME_THING_M : SAME_PLACE_M);
  return undefined;
}

/** The towns that an address file names, so that "paris 11" and "75011" find something. */
function townsOf(places: readonly KnownPlace[]): KnownPlace[] {
  const streetsIn = new Map<string, KnownPlace[]>();
  for (const place of places) {
    const town = place.houses && place.zone?.towns[0];
    if (town !== undefined && !streetsIn.get(town)?.push(place)) streetsIn.set(town, [place]);
  }
  return [...streetsIn]
    .filter(([, streets]) => streets.length >= LEAST_STREETS_OF_TOWN)
    .map(([name, streets]) => ({
      ...middleOf(streets),
      name,
      kind: 'town',
      importance: IMPORTANCE_OF_KIND.street,
      approximate: true,
      aliases: [...new Set(streets.flatMap(({ zone }) => [...zone!.towns, zone!.postcode ?? name]))],
    }));
}

/** Reads a list of places or of addresses. Only the rows inside the city are kept in memory. */
export async function readList(
  file: string,
  city: Circle,
  advance?: Advance,
): Promise<{ places: KnownPlace[]; skipped: SkippedRows }> {
  const gatherer = new PlaceGatherer();
  const communeCodes: string[] = [];
  const take = (cells: string[], columns: ListColumns): RowFault | undefined => {
    const row = new Row(cells, columns);
    const point = pointIn(row, city);
    if ('reason' in point) return point;
    const mayBeCommune =
      row.has('communeCode') && !(['kind', 'town', 'street'] as const).some((one) => row.has(one));
    if (mayBeCommune) communeCodes.push(row.text('communeCode'));
    return addRow(row, point, gatherer);
  };
  const needs = 'the columns name, lat and lng, or for addresses number, street, lat and lng';
  const skipped = await readTable(file, { needs, columnsIn: listColumnsIn, take }, (share) =>
    advance?.(share * SHARE_OF_READING),
  );

  const gathered = gatherer.finish(undefined, (share) =>
    advance?.(SHARE_OF_READING + share * (1 - SHARE_OF_READING)),
  );
  const places = [...gathered, ...townsOf(gathered)];
  const codes = communeCodes.filter(Boolean);
  const areCommunes = codes.length > 0 && new Set(codes).size >= SHARE_OF_OWN_CODES * codes.length;
  const asTown = { kind: 'town', importance: IMPORTANCE_OF_KIND.town } as const;
  return { places: areCommunes ? places.map((place) => ({ ...place, ...asTown })) : places, skipped };
}

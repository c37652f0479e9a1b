import { ImportError } from '../import/import-error';
import type { TableReader } from '../import/read-table';
import { nameKey } from './words';

/** Each column's headings, the most trusted first. They cover BAN, BAL, BeST, OpenAddresses and GTFS. */
const HEADINGS = {
  name: 'name, nom, naam, nome, label, place, place name, lieu, stop name, libelle',
  longName: 'nom long, long name',
  aliases: 'aliases, alias',
  kind: 'kind, type, category, categorie, mode',
  lat: 'lat, latitude, stop lat, epsg 4326 lat',
  lng: 'lng, lon, long, longitude, stop lon, epsg 4326 lon',
  point: 'geo point, geo point 2 d, geopoint, coordonnees, coordinates',
  x: 'x',
  y: 'y',
  number: 'numero, number, house number, housenumber, huisnummer',
  suffix: 'rep, suffixe, suffix',
  street: 'nom voie, voie nom, street, streetname, street name, straatnaam',
  town: 'nom commune, commune nom, municipality name, commune, city, town, ville, gemeente',
  postTown: 'postname',
  postcode: 'code postal, postcode, postal code, zip',
  communeCode: 'code commune, commune code, code insee',
  status: 'status',
  stopType: 'location type',
  stopId: 'stop id',
};
/** A heading may end in one of these, as in `name_ar`. A row's name is the first that it has. */
const LANGUAGES = ['', 'fr', 'nl', 'pt', 'en', 'de', 'ar'];

export type Column = keyof typeof HEADINGS;
/** For each column, its position in each of `LANGUAGES`, or -1. */
export type ListColumns = Record<Column, number[]>;

export function hasColumn(columns: ListColumns, column: Column): boolean {
  return columns[column].some((at) => at >= 0);
}

export const listColumnsIn: TableReader<ListColumns>['columnsIn'] = (cells, line) => {
  const keys = cells.map(nameKey);
  const positionsOf = (headings: string): number[] =>
    LANGUAGES.map(
      (language) =>
        headings
          .split(', ')
          .map((heading) => keys.indexOf(`${heading} ${language}`.trim()))
          .find((at) => at >= 0) ?? -1,
    );
  const columns = Object.fromEntries(
    Object.entries(HEADINGS).map(([column, headings]) => [column, positionsOf(headings)]),
  ) as ListColumns;
  const has = (column: Column): boolean => hasColumn(columns, column);

  // Beside latitudes and longitudes, x and y are in a national grid.
  if (!has('lat') && !has('lng') && !has('point')) Object.assign(columns, { lat: columns.y, lng: columns.x });
  const lacks = [
    ...(has('name') || has('street') ? [] : ['name']),
    ...(['lat', 'lng'] as const).filter((column) => !has(column) && !has('point')),
  ];
  if (lacks.length > 0) return { lacks };
  const twice = [columns.name, columns.street, columns.lat, columns.lng]
    .flat()
    .find((at) => at >= 0 && keys.lastIndexOf(keys[at]!) !== at);
  if (twice !== undefined)
    throw new ImportError(`Line ${line} has two columns named "${cells[twice]}". Remove one.`);
  return { columns };
};

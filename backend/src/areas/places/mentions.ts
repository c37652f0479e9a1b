import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { misspeltMatches, plainMatches } from './lexicon';
import { likeness, LIKENESS } from './likeness';
import { localityKey, type Locality } from './locality-index';
import type { Zone } from './place';
import { pieceOf, type Piece, type Query } from './read-query';
import type { CityPlaces } from './search-places';
import { isSmallWord, isStreetType, kindNamedBy } from './word-meanings';
import { isNumber, spoken, wordsOf, type Word } from './words';

/** Typed words that may say where a place is, and not what it is called. */
export interface Mention {
  piece: Piece;
  quality: number;
  localities: Locality[];
  /** The city or its country, whose name people also give to its suburbs. */
  isWholeCity: boolean;
}

const MOST_WORDS = 5;
const SHORTEST = 3;
const MOST_LOCALITIES = 30;
const AT_CENTRE_M = 200;
/** How well a place fits a locality, when that is known and when only the distance is. */
const FIT = { inside: 1, atItsMiddle: 0.85, inTheCity: 0.5, inAnotherTown: 0.1 };
const LEAST_SURE_FIT = 0.2;
const REGION_DIGITS = 2;
const COUNTRY_NAMES = ['fr', 'en', 'nl', 'pt', 'ar'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);
const keyOf = (name: string): string => localityKey(wordsOf(name));

const countryWords = new Map<string, Word[]>();
function namesOfCountry(code: string): Word[] {
  if (!countryWords.has(code)) {
    countryWords.set(
      code,
      COUNTRY_NAMES.map((names) => spoken(keyOf(names.of(code) ?? code))),
    );
  }
  return countryWords.get(code)!;
}

/** Every run of words that could be a locality's name, longest first. */
export function localityPieces({ words }: Query): Piece[] {
  const texts = words.map(({ text }) => text);
  const pieces: Piece[] = [];
  for (let length = MOST_WORDS; length > 0; length--) {
    for (let first = 0; first + length <= texts.length; first++) {
      const run = texts.slice(first, first + length);
      const [head, key] = [run[0]!, localityKey(run)];
      const isName = !isSmallWord(head) && !isSmallWord(run.at(-1)!) && !(isNumber(head) && length > 1);
      const isCommon =
        (isStreetType(head) && head !== 'st') || (length === 1 && kindNamedBy(head) !== undefined);
      if (isName && !isCommon && key.length >= SHORTEST)
        pieces.push(pieceOf(key, first, first + length, texts.length));
    }
  }
  return pieces;
}

function mentionBy(piece: Piece, { city, indexes }: CityPlaces, cityNames: Word[]): Mention | undefined {
  const found = indexes.flatMap(({ localities: { lexicon, ofWord } }) => {
    // A slip in a run of words may be a whole short word, or the number of an arrondissement.
    const mayBeMisspelt = piece.end - piece.first === 1 || /^\D{10,}$/.test(piece.text);
    return [...plainMatches(lexicon, piece), ...(mayBeMisspelt ? misspeltMatches(lexicon, piece) : [])]
      .filter(({ quality }) => quality >= LIKENESS.slip)
      .flatMap(({ first, end, quality }) =>
        ofWord
          .slice(first, Math.min(end, first + MOST_LOCALITIES))
          .map((localities) => ({ localities, quality })),
      );
  });
  const asCity =
    piece.end - piece.first > 1 && /\d/.test(piece.text)
      ? 0
      : Math.max(...cityNames.map((name) => likeness(piece, name)));
  const quality = Math.max(asCity, ...found.map((match) => match.quality));
  if (quality < LIKENESS.slip) return undefined;
  const localities = found.filter((match) => match.quality === quality).flatMap((match) => match.localities);
  const isWholeCity =
    asCity === quality ||
    localities.some((one) => !/\d/.test(one.key) && metresBetween(one, city.centre) < AT_CENTRE_M);
  return { piece, quality, localities, isWholeCity };
}

export function mentionsIn(pieces: readonly Piece[], source: CityPlaces): Mention[] {
  const { name, nameFr, countryCode } = source.city;
  const cityNames = [
    ...[name, nameFr ?? name].map((one) => spoken(keyOf(one))),
    ...namesOfCountry(countryCode),
  ];
  return pieces.flatMap((piece) => mentionBy(piece, source, cityNames) ?? []);
}

const zoneKeys = new WeakMap<Zone, string[]>();
function keysOf(zone: Zone): string[] {
  if (!zoneKeys.has(zone)) zoneKeys.set(zone, [...zone.towns, zone.postcode ?? ''].map(keyOf));
  return zoneKeys.get(zone)!;
}

function withoutArrondissement(key: string): string {
  return key.replace(/(?<=\D)\d.*/, '');
}

/** From 0 to 1: how well a place agrees with what was said of where it is. */
export function fitOf({ piece, localities, isWholeCity }: Mention, point: Point, zone: Zone): number {
  const keys = keysOf(zone);
  const towns = keys.map(withoutArrondissement);
  const isInside = (key: string): boolean => keys.includes(key) || towns.includes(key);
  if (isInside(piece.text) || localities.some(({ key }) => isInside(key))) return FIT.inside;
  const byDistance = Math.max(
    0,
    ...localities.map((one) => FIT.atItsMiddle / (1 + (metresBetween(one, point) / one.spreadM) ** 2)),
  );
  if (isWholeCity) return zone.towns.length > 0 ? FIT.inTheCity : Math.max(FIT.inTheCity, byDistance);
  const stated = localities.filter(({ isStated }) => isStated);
  const isElsewhere =
    zone.towns.length > 0 &&
    stated.length > 0 &&
    !stated.some(({ key }) => towns.includes(withoutArrondissement(key)));
  return isElsewhere ? Math.min(FIT.inAnotherTown, byDistance) : byDistance;
}

/**
 * Whether a place may well not be where the rider said: it is far from there, or has another town's name or another
 * region's postcode. The right district or postcode settles it, since people name a town by its parts.
 */
export function isSaidElsewhere(
  where: readonly Mention[],
  strayPostcodes: readonly string[],
  point: Point,
  zone: Zone,
): boolean {
  const local = where.filter(({ isWholeCity }) => !isWholeCity);
  const fits = local.map((mention) => fitOf(mention, point, zone));
  if (fits.some((fit) => fit < LEAST_SURE_FIT)) return true;
  if (fits.includes(FIT.inside)) return false;
  const towns = keysOf(zone).map(withoutArrondissement);
  const isOtherTown = ({ key, isTown }: Locality): boolean =>
    isTown && !isNumber(key) && !towns.includes(withoutArrondissement(key));
  // A firm's own postcode is in no address file, but starts as its neighbours' do.
  const region = zone.postcode?.slice(0, REGION_DIGITS) ?? '';
  return (
    (zone.towns.length > 0 && local.some(({ localities }) => localities.every(isOtherTown))) ||
    strayPostcodes.some((postcode) => !postcode.startsWith(region))
  );
}

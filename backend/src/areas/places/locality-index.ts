import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { lexiconOf, type Lexicon } from './lexicon';
import { groupOf, middleOf, type KnownPlace } from './place';
import { isArrondissement, isSmallWord } from './word-meanings';
import { wordsOf } from './words';

/** A town, a district or a postcode: what a rider adds to a name to say which one is meant. */
export interface Locality extends Point {
  key: string;
  /** About how far it reaches. */
  spreadM: number;
  /** A town that the data puts places in, so that a place in another town is known not to be in it. */
  isStated: boolean;
  isTown: boolean;
}

/** Each locality's whole name is one word of the lexicon. */
export interface LocalityIndex {
  lexicon: Lexicon;
  ofWord: Locality[][];
}

const LEAST_SPREAD_M = { stated: 1500, named: 2500 };

/** Equal for "St-Ouen-sur-Seine" and "saint ouen seine", and for "Paris 18e Arrondissement" and "paris 18". */
export function localityKey(words: readonly string[]): string {
  return words
    .filter((word) => !isSmallWord(word) && !isArrondissement(word))
    .map((word) => (word === 'st' || word === 'sint' ? 'saint' : word))
    .join('');
}

function statedLocalities(places: readonly KnownPlace[]): Locality[] {
  const members = new Map<string, KnownPlace[]>();
  const hasStreets = places.some(({ kind, zone }) => kind === 'street' && zone);
  for (const place of places) {
    // Streets cover a town more evenly than its shops do.
    if (!place.zone || (place.kind !== 'street' && hasStreets)) continue;
    const { towns, postcode } = place.zone;
    for (const name of postcode === undefined ? towns : [...towns, postcode]) {
      if (!members.get(name)?.push(place)) members.set(name, [place]);
    }
  }
  return [...members].map(([name, inside]) => {
    const middle = middleOf(inside);
    const meanM = inside.reduce((sum, place) => sum + metresBetween(middle, place), 0) / inside.length;
    const spreadM = Math.max(LEAST_SPREAD_M.stated, 2 * meanM);
    const isTown = name !== inside[0]!.zone!.postcode;
    return { ...middle, key: localityKey(wordsOf(name)), spreadM, isStated: isTown, isTown };
  });
}

function namedLocalities(places: readonly KnownPlace[]): Locality[] {
  return places
    .filter(({ kind }) => groupOf(kind) === 'area')
    .flatMap(({ name, kind, aliases = [], lat, lng, coreM = 0 }) =>
      [name, ...aliases].map((spelling) => ({
        lat,
        lng,
        key: localityKey(wordsOf(spelling)),
        spreadM: Math.max(LEAST_SPREAD_M.named, 3 * coreM),
        isStated: false,
        isTown: kind === 'town',
      })),
    );
}

export function indexLocalities(places: readonly KnownPlace[]): LocalityIndex {
  const all = [...statedLocalities(places), ...namedLocalities(places)].filter(({ key }) => key !== '');
  const { lexicon, idOf } = lexiconOf(all.map(({ key }) => key));
  const ofWord = Array.from(idOf, (): Locality[] => []);
  for (const locality of all) ofWord[idOf.get(locality.key)!]!.push(locality);
  return { lexicon, ofWord };
}

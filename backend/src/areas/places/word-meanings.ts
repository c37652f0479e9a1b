import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import { isNumber, wordsOf } from './words';

const setOf = (words: string): Set<string> => new Set(wordsOf(words));

const STREET_TYPES = [
  'rue r rua straat str street st شارع نهج',
  'avenue av ave aven avenida laan lei',
  'boulevard bd bld blvd bvd boul bvrd blv',
  'place pl plein praca largo ساحة',
  'route rte rt estrada steenweg road rd طريق',
  'chaussee chee chss steenweg',
  'chemin ch che chem',
  'impasse imp',
  'allee allees all',
  'passage pass psg',
  'square sq',
  'quai qu kaai',
  'cours crs',
  'villa vla',
  'cite حي',
  'esplanade',
  'galerie',
  'promenade prom',
  'lotissement',
  'sentier sente',
  'ruelle',
  'voie',
];

const KIND_WORDS: Partial<Record<PlaceKind, string>> = {
  airport: 'airport aeroport aeroporto luchthaven مطار',
  station: 'station gare estacao محطة',
  hospital: 'hospital hopital ziekenhuis مستشفى',
  university: 'university universite universiteit universidade fac جامعة',
  market: 'market marche mercado سوق',
  stadium: 'stadium stade stadion estadio ملعب',
  hotel: 'hotel فندق',
  town: 'town commune',
  district: 'district quartier bairro wijk',
};
const WAYS_TO_TRAVEL = setOf('metro rer train tram tramway val');

const SHORT_FORMS = [
  'saint st sint sao',
  'sainte ste',
  'faubourg fbg fg faub fb',
  'general gal gen gl',
  'marechal mal',
  'docteur dr doc',
  'president pdt pres',
  'professeur pr prof',
  'commandant cdt cmdt',
  'lieutenant lt',
  'colonel col',
  'monseigneur mgr',
  'porte pte',
  'grand gd',
  'grande gde',
  'notredame nd',
  'rondpoint rpt',
  'residence res',
  'centre center ctre centrum',
  'mosquee mosque مسجد',
  'premier 1 ier',
];

const UNITS = ['', ...'un deux trois quatre cinq six sept huit neuf'.split(' ')];
const ROMAN_UNITS = ['', ...'i ii iii iv v vi vii viii ix'.split(' ')];
const TEENS = 'dix onze douze treize quatorze quinze seize dixsept dixhuit dixneuf'.split(' ');

/** Streets are named after days and kings: Rue du Huit Mai, Boulevard Henri IV. */
const NUMBERS = Array.from({ length: 31 }, (_, at) => {
  const [tens, unit] = [Math.floor((at + 1) / 10), (at + 1) % 10];
  const ending = tens > 1 && unit === 1 ? 'etun' : UNITS[unit]!;
  const french = tens === 1 ? TEENS[unit]! : ['', '', 'vingt', 'trente'][tens]! + ending;
  return `${at + 1} ${french} ${'x'.repeat(tens)}${ROMAN_UNITS[unit]}`;
});

const SYNONYMS = new Map<string, string[]>();
for (const group of [...STREET_TYPES, ...Object.values(KIND_WORDS), ...SHORT_FORMS, ...NUMBERS].map(
  wordsOf,
)) {
  for (const word of group) SYNONYMS.set(word, [...(SYNONYMS.get(word) ?? []), ...group]);
}

const STREET_TYPE_WORDS = setOf(STREET_TYPES.join(' '));
const KIND_OF_WORD = new Map([
  ...Object.entries(KIND_WORDS).flatMap(([kind, words]) =>
    wordsOf(words).map((word) => [word, kind as PlaceKind] as const),
  ),
  ...[...WAYS_TO_TRAVEL].map((word) => [word, 'station'] as const),
]);

const ORDINAL_ENDINGS = setOf('e er ere em eme ieme th');
/** Articles and links, which people leave out or get wrong. */
const SMALL_WORDS = setOf(
  'a al au aux d da das de des do dos du el en et het l la le les of sous ss sur t the van',
);

/** Words for a part of a building or for the post. Each may have a number or a letter with it: "bât A", "3e étage". */
const DETAIL_WORDS = setOf(
  'app appart appartement appt apt apto bat batiment bloc boite bp bte bureau bus cedex code cs ' +
    'digicode droite entree esc escalier etage etg floor gauche hall interphone porte rdc tel tsa verdieping',
);
const NUMBER_SIGNS = setOf('n no nr num numero رقم');
const ARRONDISSEMENT = setOf('arrondissement arr arrdt');

export function synonymsOf(word: string): readonly string[] {
  return SYNONYMS.get(word) ?? [];
}

export function isStreetType(word: string): boolean {
  return STREET_TYPE_WORDS.has(word);
}

export function kindNamedBy(word: string): PlaceKind | undefined {
  return KIND_OF_WORD.get(word);
}

export function isOrdinalEnding(word: string): boolean {
  return ORDINAL_ENDINGS.has(word);
}

export function isSmallWord(word: string): boolean {
  return SMALL_WORDS.has(word) || ORDINAL_ENDINGS.has(word) || NUMBER_SIGNS.has(word);
}

export function isArrondissement(word: string): boolean {
  return ARRONDISSEMENT.has(word);
}

export function isDetailWord(word: string): boolean {
  return DETAIL_WORDS.has(word);
}

export const WEIGHT_OF_COMMON_WORD = 0.35;

/** From 0 to 1: how much a word does to tell one name from another. */
export function weightOf(word: string): number {
  if (isSmallWord(word) || isArrondissement(word)) return 0;
  if (isStreetType(word) || KIND_OF_WORD.has(word) || word.length === 1) return WEIGHT_OF_COMMON_WORD;
  return isNumber(word) ? 0.6 : 1;
}

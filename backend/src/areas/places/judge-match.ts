import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { findHouse } from './house-index';
import { addressOf } from './house-number';
import { LIKENESS } from './likeness';
import type { NameMatch } from './match-name';
import { fitOf, isSaidElsewhere, type Mention } from './mentions';
import type { KnownPlace } from './place';
import { placeAt, type PlaceIndex } from './place-index';
import { COST, nearness, WORTH } from './ranking';
import type { Query } from './read-query';
import { houseNumberIn, mayBePostcode, type TypedNumber } from './typed-number';
import { isOrdinalEnding, isStreetType, kindNamedBy, WEIGHT_OF_COMMON_WORD, weightOf } from './word-meanings';
import { isNumber } from './words';

export interface Search {
  query: Query;
  mentions: readonly Mention[];
  near: Point;
}

export interface Hit {
  place: KnownPlace;
  score: number;
  /** Some of what was typed speaks against it, so the rider should see it on the map. */
  isDoubtful: boolean;
  /** The place or its street is from an import, even if the house on it is a guess. */
  isSurveyed: boolean;
}

/** Once the rider has said where, their own position hardly matters. */
const NEARNESS_BESIDE_LOCALITY = 0.25;
const LEAST_SLIP = 1 - LIKENESS.sameSound;
const WEIGHT_OF_SMALL_WORD = 0.015;
const HALF_NEAR_NUMBERS = 10;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** The street as the address typed: at its door if the data has that, else as near as it can be put. */
function asAddress(
  index: PlaceIndex,
  id: number,
  street: KnownPlace,
  typed: TypedNumber,
): { place: KnownPlace; worth: number } {
  const guess = findHouse(index.houses, id, typed);
  if (!guess)
    return { place: { ...street, name: addressOf(typed, street.name), approximate: true }, worth: 0 };
  const { lat, lng, approximate } = guess.house;
  const kind = approximate ? 'street' : 'address';
  const worth = approximate ? WORTH.house / 2 / (1 + guess.numbersAway / HALF_NEAR_NUMBERS) : WORTH.house;
  return {
    place: { ...street, name: addressOf(guess.house, street.name), kind, lat, lng, approximate },
    worth,
  };
}

/** Takes the mentions that use only free words, and marks those words as used. */
function takeMentions(mentions: readonly Mention[], isFree: boolean[], { weights }: Query): Mention[] {
  return mentions.filter(({ piece: { first, end } }) => {
    for (let at = first; at < end; at++) if (!isFree[at] && weights[at]! > 0) return false;
    isFree.fill(false, first, end);
    return true;
  });
}

interface Strays {
  cost: number;
  /** Of the words that nothing explains, leaving out those before a house number. */
  weight: number;
  hasAny: boolean;
  postcodes: string[];
  /** The rider typed "place", and this is an avenue. */
  isOtherType: boolean;
  /** "15e" was typed without its town, and the place is in that one. */
  hasArrondissement: boolean;
}

/** What the words that are neither name, house number nor locality say against a place. */
function straysOf(
  query: Query,
  isFree: readonly boolean[],
  place: KnownPlace,
  where: readonly Mention[],
  house?: TypedNumber,
): Strays {
  const strays: Strays = {
    cost: 0,
    weight: 0,
    hasAny: false,
    postcodes: [],
    isOtherType: false,
    hasArrondissement: false,
  };
  const isStreet = place.kind === 'street' || place.kind === 'address';
  query.words.forEach(({ text, isLast }, at) => {
    if (!isFree[at]) return;
    const weight = query.weights[at]!;
    if (text.length === place.zone?.postcode?.length && isNumber(text) && !query.isDetail[at])
      strays.postcodes.push(text);
    const isArrondissement =
      isNumber(text) &&
      (isOrdinalEnding(query.words[at + 1]?.text ?? '') || where.some(({ piece }) => piece.end === at));
    if (query.isDetail[at] || mayBePostcode(text) || isArrondissement || kindNamedBy(text) === place.kind) {
      strays.cost += COST.remark * (query.isDetail[at] ? weight : WEIGHT_OF_COMMON_WORD);
      strays.hasArrondissement ||=
        isArrondissement && !query.isDetail[at] && place.zone?.towns[0]?.match(/\d+/)?.[0] === text;
    } else if (weight === 0) {
      strays.cost +=
        isLast && !isOrdinalEnding(text) ? COST.strayWord * WEIGHT_OF_COMMON_WORD : COST.straySmallWord;
    } else if (isNumber(text)) {
      strays.cost += house ? COST.remark : COST.strayNumber;
      strays.weight += house ? 0 : weight;
    } else if (isStreet && isStreetType(text)) {
      strays.cost += COST.strayWord * weight;
      strays.isOtherType ||= house === undefined || at >= house.end;
    } else {
      const isBeforeAddress = house !== undefined && at < house.first;
      strays.cost += weight * (isBeforeAddress ? COST.strayWordBeforeAddress : COST.strayWord);
      strays.weight += isBeforeAddress ? 0 : weight;
      strays.hasAny = true;
    }
  });
  return strays;
}

/** Words may be ignored only beside a name that was typed in full, or a street's type with its last word. */
function canOutweigh(
  strays: Strays,
  { name, ofName }: NameMatch,
  isStreet: boolean,
  hasNumber: boolean,
): boolean {
  const isTyped = (at: number): boolean => ofName[at]! >= LIKENESS.slipInSound;
  const weights = name.map(weightOf);
  const typedWeight = sum(weights.filter((_, at) => isTyped(at)));
  const isWhole = weights.every((weight, at) => weight === 0 || isTyped(at));
  const isSure = (at: number): boolean => ofName[at]! >= LIKENESS.sameSound;
  if (!isStreet) {
    return (
      weights.every((weight, at) => weight === 0 || isSure(at)) && typedWeight >= Math.max(1, strays.weight)
    );
  }
  const isAddress = hasNumber || name.some((word, at) => isStreetType(word) && isTyped(at));
  if (isWhole) return isAddress || typedWeight >= strays.weight;
  const lastTelling = weights.findLastIndex((weight) => weight > WEIGHT_OF_COMMON_WORD);
  return isAddress && isSure(lastTelling) && strays.weight <= 1;
}

function hasGap({ name, ofName }: NameMatch): boolean {
  const [first, last] = [ofName.findIndex(Boolean), ofName.findLastIndex(Boolean)];
  return name.some((word, at) => first < at && at < last && ofName[at] === 0 && weightOf(word) > 0);
}

/** In "rue de Paris Montreuil", Paris is the street's name and not the town of Rue de Montreuil. */
function hasMentionInName(where: readonly Mention[], { ofTyped }: NameMatch): boolean {
  const [first, last] = [ofTyped.findIndex(Boolean), ofTyped.findLastIndex(Boolean)];
  return where.some(({ piece }) => first < piece.first && piece.end <= last);
}

/** Scores a place by what its name, its houses and its whereabouts explain of a query. Undefined if that is too little. */
export function judgeMatch(
  index: PlaceIndex,
  id: number,
  match: NameMatch,
  { query, mentions, near }: Search,
): Hit | undefined {
  const named = placeAt(index, id);
  const isStreet = named.kind === 'street';
  const isFree = match.ofTyped.map((quality) => quality === 0);
  const isTelling = (at: number): boolean => query.weights[at]! > 0 && !isNumber(query.words[at]!.text);
  const hasName = query.words.some(({ text }, at) => !isFree[at] && isTelling(at) && !isStreetType(text));
  const hasNamedNumber = query.words.some(({ text }, at) => !isFree[at] && at > 0 && isNumber(text));
  // "rue de Blagnac" is not any street at all in Blagnac.
  const isBare = !hasName && !hasNamedNumber;
  if (isFree.every(Boolean) || (isBare && isFree.some((free, at) => free && isTelling(at)))) return undefined;

  const house = isStreet ? houseNumberIn(query, isFree, match.ofName.at(-1) !== 0) : undefined;
  if (house) isFree.fill(false, house.first, house.end);
  const { place, worth } = house ? asAddress(index, id, named, house) : { place: named, worth: 0 };
  const where = takeMentions(mentions, isFree, query);
  const strays = straysOf(query, isFree, place, where, house);
  if (strays.hasAny && !canOutweigh(strays, match, isStreet, house !== undefined)) return undefined;

  const fits = where.map((mention) => fitOf(mention, place, place.zone!));
  const fit = where.length > 0 ? sum(fits) / where.length : 1;
  const slips = sum(
    match.ofTyped.map((quality, at) =>
      quality > 0 ? (1 - quality) * (query.weights[at] || WEIGHT_OF_COMMON_WORD) : 0,
    ),
  );
  const nameWeights = match.name.map((word) => weightOf(word) || WEIGHT_OF_SMALL_WORD);
  const wholeness = sum(nameWeights.map((weight, at) => weight * match.ofName[at]!)) / sum(nameWeights);
  const isPlaced = where.some(({ isWholeCity }) => !isWholeCity);
  const score =
    worth +
    WORTH.wholeName * wholeness +
    (strays.hasArrondissement ? WORTH.arrondissement : 0) +
    WORTH.importance * place.importance +
    WORTH.nearness * nearness(metresBetween(near, place)) * (isPlaced ? NEARNESS_BESIDE_LOCALITY : 1) +
    (place.kind === 'airport' && !place.approximate && slips < LEAST_SLIP ? WORTH.terminal : 0) -
    WORTH.word * slips -
    WORTH.locality * (1 - fit) -
    sum(where.map(({ quality }) => COST.remark + (WORTH.word * (1 - quality)) / 2)) -
    (match.isInOrder ? 0 : COST.outOfOrder) -
    (hasGap(match) ? COST.gap : 0) -
    strays.cost;
  const isOtherStreet =
    (strays.isOtherType && match.name.some((word, at) => isStreetType(word) && !match.ofName[at])) ||
    (isStreet && hasMentionInName(where, match));
  const isFarFetched = match.ofTyped.some((quality) => quality > 0 && quality < LIKENESS.slip);
  const isElsewhere = isSaidElsewhere(where, strays.postcodes, place, place.zone!);
  const isDoubtful = strays.weight > 0 || isOtherStreet || isFarFetched || isElsewhere;
  return { place, score, isDoubtful, isSurveyed: !named.approximate };
}

import { metresBetween, type Point } from '@ride-hailing/domain/geo';
import { IMPORTANCE_OF_KIND, labelFrom, type KnownPlace, type Zone } from '../places/place';
import { kindNamedBy } from '../places/word-meanings';
import { wordsOf } from '../places/words';

export interface Terminal extends Point {
  /** Empty for an unnamed building. */
  name: string;
  aliases: string[];
  zone?: Zone;
}

const AIRFIELD_REACH_M = 4000;
const FREIGHT = /\b(fret|cargo|freight|vracht|carga)\b/i;

function asPartOf(airfield: KnownPlace, terminal: Terminal): KnownPlace {
  const saysAirport = wordsOf(terminal.name).some((word) => kindNamedBy(word) === 'airport');
  const airfieldNames = [airfield.name, ...(airfield.aliases ?? [])];
  return {
    ...terminal,
    name: saysAirport ? terminal.name : labelFrom(`${airfield.name} ${terminal.name}`),
    kind: 'airport',
    importance: Math.max(airfield.importance, IMPORTANCE_OF_KIND.airport),
    aliases: [
      ...terminal.aliases,
      terminal.name,
      ...airfieldNames.flatMap((name) => [name, `${name} ${terminal.name}`]),
    ],
  };
}

/** No car goes to the middle of an airfield, so its passenger terminals take its place and its names. */
export function airportsFrom(airfields: readonly KnownPlace[], terminals: readonly Terminal[]): KnownPlace[] {
  const served = new Set<KnownPlace>();
  const places = terminals.flatMap((terminal): KnownPlace[] => {
    const [airfield] = airfields
      .filter((one) => metresBetween(one, terminal) < AIRFIELD_REACH_M)
      .sort((a, b) => metresBetween(a, terminal) - metresBetween(b, terminal));
    const kind = FREIGHT.test(terminal.name) ? 'landmark' : 'airport';
    if (!airfield || kind === 'landmark')
      return [{ ...terminal, kind, importance: IMPORTANCE_OF_KIND[kind] }];
    served.add(airfield);
    // An unnamed building beside a named terminal is a pier or a hangar.
    const isAnnex =
      terminal.name === '' &&
      terminals.some(
        ({ name, ...other }) =>
          name !== '' && !FREIGHT.test(name) && metresBetween(other, airfield) < AIRFIELD_REACH_M,
      );
    return isAnnex ? [] : [asPartOf(airfield, terminal)];
  });
  return [...places, ...airfields.filter((airfield) => !served.has(airfield))];
}

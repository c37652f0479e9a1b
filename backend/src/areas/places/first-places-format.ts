import { deserialize } from 'node:v8';
import type { Point } from '@ride-hailing/domain/geo';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import { countOf, listAt, stringAt, type Packed } from './packed';
import type { KnownPlace } from './place';
import { PlaceGatherer } from './place-gatherer';
import { kindNamedBy } from './word-meanings';
import { wordsOf } from './words';

/** What is read of release 1.0.0's index. Spellings past the last place are aliases, kept only as folded words. */
interface FirstFormat {
  names: Packed<string>;
  lats: Float64Array;
  lngs: Float64Array;
  kinds: Uint8Array;
  importances: Float32Array;
  approximates: Uint8Array;
  words: Packed<string>;
  wordsOfSpelling: Packed<Uint32Array>;
  placeOfSpelling: Uint32Array;
  spots: { street: { placeIds: Uint32Array; lats: Float32Array; lngs: Float32Array } };
}

const KINDS =
  'airport station district town market hospital university stadium hotel worship shopping landmark street address'.split(
    ' ',
  ) as PlaceKind[];

const AIRLINE_CODE = /^[a-z]{3}$/;

function aliasesByPlace(old: FirstFormat): Map<number, string[]> {
  const aliases = new Map<number, string[]>();
  for (let spelling = countOf(old.names); spelling < old.placeOfSpelling.length; spelling++) {
    const words = Array.from(listAt(old.wordsOfSpelling, spelling), (word) => stringAt(old.words, word));
    const id = old.placeOfSpelling[spelling]!;
    aliases.set(id, [...(aliases.get(id) ?? []), words.join(' ')]);
  }
  return aliases;
}

/** That release took a railway station with an airline code for a terminal, which "airport" would now find first. */
export function withTrueKind(place: KnownPlace): KnownPlace {
  const { kind, name, aliases = [], approximate } = place;
  if (kind !== 'airport' || approximate || !aliases.some((alias) => AIRLINE_CODE.test(alias))) return place;
  const isNamedSo = [name, ...aliases].flatMap(wordsOf).some((word) => kindNamedBy(word) === 'airport');
  return isNamedSo ? place : { ...place, kind: 'station' };
}

/** That release kept each house as a place named "12 Rue Pasteur". Here they go back to their streets. */
export function placesInFirstFormat(bytes: Buffer): KnownPlace[] {
  const old = deserialize(bytes) as FirstFormat;
  const { street } = old.spots;
  const aliasesOf = aliasesByPlace(old);
  const gatherer = new PlaceGatherer();
  // The streets' points are in the order of their places.
  let spot = 0;
  for (let id = 0; id < countOf(old.names); id++) {
    const [name, aliases] = [stringAt(old.names, id), aliasesOf.get(id)];
    const course: Point[] = [];
    for (; street.placeIds[spot] === id; spot++)
      course.push({ lat: street.lats[spot]!, lng: street.lngs[spot]! });
    if (course.length > 1) {
      gatherer.addRoad(name, aliases ?? [], course);
    } else {
      const [lat, lng, importance] = [old.lats[id]!, old.lngs[id]!, old.importances[id]!];
      const approximate = old.approximates[id] === 1;
      gatherer.addPlace(
        withTrueKind({ lat, lng, name, kind: KINDS[old.kinds[id]!]!, importance, aliases, approximate }),
        0,
      );
    }
  }
  return gatherer.finish();
}

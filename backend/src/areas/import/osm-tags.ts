import type { RoadClass, TileLayer } from '@ride-hailing/domain/map-style';
import type { PlaceKind } from '@ride-hailing/domain/vocabulary';
import type { Tags } from './osm';

/** Each meaning with the tags that give it: `key=value|value`, or `key=*`. The first meaning that fits wins. */
function meaningOf<Meaning extends string>(
  table: Partial<Record<Meaning, string>>,
): (tags: Tags) => Meaning | undefined {
  const rulesOfKey = new Map<string, { meaning: Meaning; values: string[]; rank: number }[]>();
  for (const [rank, [meaning, rules]] of (Object.entries(table) as [Meaning, string][]).entries()) {
    for (const [key = '', ...values] of rules.split(' ').map((rule) => rule.split(/[=|]/)))
      rulesOfKey.set(key, [...(rulesOfKey.get(key) ?? []), { meaning, values, rank }]);
  }
  // An element has fewer tags than a table has rules.
  return (tags) => {
    let best: { meaning: Meaning; rank: number } | undefined;
    for (const key in tags) {
      const rule = rulesOfKey
        .get(key)
        ?.find(({ values }) => values[0] === '*' || values.includes(tags[key]!));
      if (rule && rule.rank < (best?.rank ?? Infinity)) best = rule;
    }
    return best?.meaning;
  };
}

export const placeKindOf = meaningOf<PlaceKind>({
  station: 'railway=station|halt amenity=bus_station|ferry_terminal public_transport=station',
  // After stations, some of which have an airline code.
  airport: 'aeroway=terminal iata=*',
  town: 'place=city|town|village',
  district: 'place=borough|suburb|quarter|neighbourhood|hamlet',
  hospital: 'amenity=hospital|clinic',
  university: 'amenity=university|college',
  stadium: 'leisure=stadium',
  market: 'amenity=marketplace',
  hotel: 'tourism=hotel|hostel|guest_house|motel',
  worship: 'amenity=place_of_worship',
  shopping: 'shop=*',
  landmark:
    'amenity=* tourism=* leisure=* historic=* office=* healthcare=* building=* place=square natural=beach ' +
    'highway=bus_stop railway=tram_stop',
});

export const roadClassOf = meaningOf<RoadClass>({
  motorway: 'highway=motorway|trunk',
  main: 'highway=primary|secondary',
  link: 'highway=tertiary|motorway_link|trunk_link|primary_link|secondary_link|tertiary_link',
  street: 'highway=residential|unclassified|living_street|road',
  lane: 'highway=service|track|pedestrian|busway',
});

export const areaLayerOf = meaningOf<TileLayer>({
  water: 'natural=water waterway=riverbank|dock landuse=reservoir|basin',
  green: 'leisure=park|garden|golf_course landuse=forest|grass|cemetery|recreation_ground natural=wood',
});

export const lineLayerOf = meaningOf<TileLayer>({ river: 'waterway=river|canal', rail: 'railway=rail' });

export function isUnderground(tags: Tags): boolean {
  return tags.tunnel === 'yes' || tags.tunnel === 'culvert';
}

const ROUTING_KEYS = (
  'barrier bollard highway access vehicle motor_vehicle motorcar psv taxi bus ' +
  'emergency service impassable smoothness direction stop give_way traffic_signals:direction'
).split(' ');

/** The tags by which a node on a road can change a route, if it is a gate, a bollard or a traffic light. */
export function routingTagsOf(tags: Tags): Tags | undefined {
  if (tags.barrier === undefined && tags.highway === undefined && tags.access === undefined) return undefined;
  return Object.fromEntries(ROUTING_KEYS.filter((key) => key in tags).map((key) => [key, tags[key]]));
}

const ALIAS_KEYS = 'name:fr name:en name:nl name:pt name:ar alt_name short_name loc_name old_name iata'.split(
  ' ',
);

export function aliasesIn(tags: Tags): string[] {
  const aliases: string[] = [];
  for (const key of ALIAS_KEYS) {
    for (const alias of tags[key]?.split(';') ?? []) {
      if (alias !== tags.name && !aliases.includes(alias)) aliases.push(alias);
    }
  }
  return aliases;
}

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** The format stores coordinates as whole numbers of this many to the degree. */
export const UNITS_PER_DEGREE = 1e7;

/** In the order of a file, which is also how the format numbers a relation's members. */
export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

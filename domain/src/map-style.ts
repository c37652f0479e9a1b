import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  StyleSpecification,
  SymbolLayerSpecification as SymbolLayer,
} from '@maplibre/maplibre-gl-style-spec';

/** Tiles stop here; the map enlarges them beyond it. */
export const MAX_TILE_ZOOM = 14;

export type TileLayer = 'grid' | 'sea' | 'green' | 'water' | 'river' | 'rail' | 'road' | 'place';
export type RoadClass = 'motorway' | 'main' | 'link' | 'street' | 'lane';

export const MAP_COLOURS = {
  land: '#F2F5F2',
  settled: '#E3E9E3',
  shore: '#C4D8EA',
  park: '#D8EDDC',
  water: '#D8E6F2',
  road: '#FFFFFF',
  roadEdge: '#D9DEE4',
  mainRoadEdge: '#C6CDD6',
  label: '#5F6673',
  townLabel: '#3D4654',
  dot: '#9AA0A6',
} as const;

const SOURCE = 'atlas';
// A style with no `glyphs` address is drawn with the browser's own fonts.
const FONTS = ['Helvetica Neue', 'Roboto', 'Segoe UI', 'Arial'];
const IS_AREA: Expression = ['in', ['get', 'kind'], ['literal', ['town', 'district']]];

/** Widths in pixels at zooms 10, 14 and 18. */
const ROAD_WIDTHS: Record<RoadClass, [number, number, number]> = {
  lane: [0, 0.8, 7],
  street: [0.1, 2.2, 18],
  link: [0.6, 4, 24],
  main: [1.2, 5.5, 30],
  motorway: [2, 6, 30],
};

function from(layer: TileLayer, id: string = layer): { id: string; source: string; 'source-layer': string } {
  return { id, source: SOURCE, 'source-layer': layer };
}

function roadWidth(edgePx: number): Expression {
  const at = (stop: 0 | 1 | 2): Expression => [
    '+',
    edgePx * (1 + stop * 0.35),
    ['get', ['get', 'class'], ['literal', widthsAt(stop)]],
  ];
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, at(0), 14, at(1), 18, at(2)];
}

function widthsAt(stop: 0 | 1 | 2): Record<string, number> {
  return Object.fromEntries(Object.entries(ROAD_WIDTHS).map(([name, widths]) => [name, widths[stop]]));
}

function groundLayers(): Layer[] {
  const rounded = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': MAP_COLOURS.land } },
    {
      ...from('place', 'settled'),
      type: 'circle',
      filter: IS_AREA,
      paint: {
        'circle-color': MAP_COLOURS.settled,
        'circle-blur': 1,
        'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 8, 8, 13, 190],
        'circle-opacity': ['interpolate', ['linear'], ['zoom'], 13, 0.8, 14.5, 0],
      },
    },
    {
      ...from('grid'),
      type: 'line',
      paint: { 'line-color': MAP_COLOURS.roadEdge, 'line-width': 1, 'line-dasharray': [2, 3] },
    },
    { ...from('sea', 'shore'), type: 'line', paint: { 'line-color': MAP_COLOURS.shore, 'line-width': 3 } },
    { ...from('sea'), type: 'fill', paint: { 'fill-color': MAP_COLOURS.water } },
    { ...from('green'), type: 'fill', paint: { 'fill-color': MAP_COLOURS.park } },
    { ...from('water'), type: 'fill', paint: { 'fill-color': MAP_COLOURS.water } },
    {
      ...from('river'),
      type: 'line',
      layout: rounded,
      paint: {
        'line-color': MAP_COLOURS.water,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, 1, 18, 20],
      },
    },
    { ...from('rail'), type: 'line', paint: { 'line-color': MAP_COLOURS.roadEdge, 'line-width': 1 } },
    {
      ...from('road', 'road-edge'),
      type: 'line',
      layout: rounded,
      paint: {
        'line-color': [
          'match',
          ['get', 'class'],
          ['motorway', 'main'],
          MAP_COLOURS.mainRoadEdge,
          MAP_COLOURS.roadEdge,
        ],
        'line-width': roadWidth(1.6),
      },
    },
    {
      ...from('road'),
      type: 'line',
      layout: rounded,
      paint: { 'line-color': MAP_COLOURS.road, 'line-width': roadWidth(0) },
    },
  ];
}

function label(
  base: ReturnType<typeof from>,
  filter: Expression,
  layout: SymbolLayer['layout'],
  colour: string = MAP_COLOURS.label,
): SymbolLayer {
  return {
    ...base,
    type: 'symbol',
    filter,
    layout: { 'text-field': ['get', 'name'], 'text-font': FONTS, 'text-max-width': 8, ...layout },
    paint: { 'text-color': colour, 'text-halo-color': MAP_COLOURS.road, 'text-halo-width': 1.4 },
  };
}

/** Where labels collide, the later layer wins, and within a layer the lower `rank`. */
function labelLayers(): Layer[] {
  const ranked: SymbolLayer['layout'] = { 'symbol-sort-key': ['get', 'rank'], 'text-padding': 5 };
  const isMajor: Expression = ['in', ['get', 'class'], ['literal', ['motorway', 'main', 'link']]];
  const alongRoad = { 'symbol-placement': 'line', 'text-size': 11, 'text-padding': 4 } as const;
  return [
    { ...label(from('road', 'street-name'), ['!', isMajor], alongRoad), minzoom: 14.5 },
    { ...label(from('road', 'main-road-name'), isMajor, alongRoad), minzoom: 13 },
    label(from('place', 'landmark-name'), ['!', IS_AREA], {
      ...ranked,
      // The dot is part of the text, so that it is hidden with its name.
      'text-field': [
        'format',
        '●\n',
        { 'text-color': MAP_COLOURS.dot, 'font-scale': 0.9 },
        ['get', 'name'],
        {},
      ],
      'text-anchor': 'top',
      'text-offset': [0, -0.55],
      'text-size': 11,
    }),
    label(from('place', 'district-name'), ['==', ['get', 'kind'], 'district'], {
      ...ranked,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.08,
      'text-size': ['interpolate', ['linear'], ['zoom'], 11, 10, 15, 12.5],
    }),
    {
      ...label(
        from('place', 'town-name'),
        ['==', ['get', 'kind'], 'town'],
        { ...ranked, 'text-size': ['interpolate', ['linear'], ['zoom'], 8, 12, 14, 16] },
        MAP_COLOURS.townLabel,
      ),
      maxzoom: 14.5,
    },
  ];
}

/** The MapLibre style for a reply of `GET /map/sources`. MapLibre needs `serverUrl` to be absolute. */
export function mapStyle(sources: { tiles: string; credit: string }, serverUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: {
      [SOURCE]: {
        type: 'vector',
        tiles: [serverUrl.replace(/\/$/, '') + sources.tiles],
        maxzoom: MAX_TILE_ZOOM,
        attribution: sources.credit,
      },
    },
    layers: [...groundLayers(), ...labelLayers()],
  };
}

import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { movedBy, type Point } from '@ride-hailing/domain/geo';
import { PbfReader } from 'pbf';
import { expect, onTestFinished, test } from 'vitest';
import { boxAround, tileAt, tileName } from '../map/tile-grid';
import { cutTiles } from './cut-tiles';
import { areaShape, lineShape } from './map-shape';

test('a shape that crosses many tiles is in each, from its own zoom', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'tiles-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const centre = { lat: 45.75, lng: 4.85 };
  const [east, west] = [movedBy(centre, 9000, 90), movedBy(centre, 9000, 270)];
  const lake = [45, 135, 225, 315, 45].map((heading) => movedBy(centre, 14_000, heading));
  const shapes = [
    lineShape({ layer: 'road', class: 'street', name: 'Rue Longue' }, [west, east]),
    areaShape('water', [lake], []),
  ];
  await cutTiles(shapes, boxAround({ id: 'lyon', centre, radiusKm: 10 }, 0), join(folder, 'cut'), () => {});

  function drawnAt(point: Point, z: number) {
    const { layers } = new VectorTile(
      new PbfReader(readFileSync(join(folder, 'cut', tileName(tileAt(point, z))))),
    );
    return Object.values(layers).map((layer) => layer.feature(0).properties.name ?? layer.name);
  }
  for (const point of [west, centre, east]) {
    expect([10, 11, 12, 13, 14].map((z) => drawnAt(point, z).sort().join())).toEqual([
      'water',
      'water',
      'road,water',
      'Rue Longue,water',
      'Rue Longue,water',
    ]);
  }
});

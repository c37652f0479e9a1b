import type { MapSources } from '@ride-hailing/domain/api/areas';
import type { SharedTrip } from '@ride-hailing/domain/api/rides';
import { mapStyle } from '@ride-hailing/domain/map-style';
import { decodePolyline } from '@ride-hailing/domain/path';
import {
  LngLatBounds,
  Map,
  Marker,
  setWorkerUrl,
  type GeoJSONSource,
  type StyleSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';

export type TripMap = (trip: Extract<SharedTrip, { ended: false }>) => void;

export async function openTripMap(container: HTMLElement): Promise<TripMap> {
  document.head.prepend(
    Object.assign(document.createElement('link'), { rel: 'stylesheet', href: '/share-page/main.css' }),
  );
  setWorkerUrl('/app/maplibre-gl-worker.mjs');
  const sources = (await (await fetch('/map/sources')).json()) as MapSources;
  const map = new Map({ container, style: mapStyle(sources, location.origin) as StyleSpecification });
  await map.once('style.load');
  map.addSource('route', { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
  for (const [color, width] of [
    ['#0B111B', 13],
    ['#37BE6A', 8],
  ] as const) {
    map.addLayer({
      id: `route-${width}`,
      type: 'line',
      source: 'route',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': width },
    });
  }
  const car = new Marker({ element: Object.assign(document.createElement('div'), { className: 'car' }) });
  let drawn: string | null = null;

  return ({ polyline, position }) => {
    if (position) car.setLngLat(position).addTo(map);
    if (!polyline || polyline === drawn) return;
    drawn = polyline;
    const points = decodePolyline(polyline);
    const coordinates = points.map(({ lng, lat }) => [lng, lat]);
    void map.getSource<GeoJSONSource>('route')?.setData({ type: 'LineString', coordinates });
    const bounds = [...points, ...(position ? [position] : [])].reduce(
      (all, point) => all.extend(point),
      new LngLatBounds(),
    );
    map.fitBounds(bounds, { padding: { top: 170, bottom: 60, left: 40, right: 40 }, animate: false });
  };
}

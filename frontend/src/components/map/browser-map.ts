import type { MapSources } from '@ride-hailing/domain/api/areas';
import { pointBetween, type Point } from '@ride-hailing/domain/geo';
import { mapStyle } from '@ride-hailing/domain/map-style';
import { getVersion, Map as LibreMap, Marker, setWorkerUrl, type LngLatBoundsLike } from 'maplibre-gl';
import { SERVER_URL } from '../../services/server-address';
import type { Frame, SurfaceCamera, SurfaceProps } from './map-types';

// This module is loaded late, and is the only one that brings MapLibre in.

setWorkerUrl(`${process.env.EXPO_BASE_URL}/maplibre-gl-worker.mjs?v=${getVersion()}`);

const STREET_ZOOM = 16.5;
/** Any closer, a city without imported streets would be an empty page. */
const DISTRICT_ZOOM = 13.2;

export interface BrowserMap extends SurfaceCamera {
  map: LibreMap;
  markerFor: (element: HTMLElement) => Marker;
  isOpen: () => boolean;
  close: () => void;
}

export interface BrowserMapSettings extends Omit<SurfaceProps, 'cameraRef' | 'children'> {
  title: string;
  hasStreetsAt: (point: Point) => boolean;
  /** The worker that draws tiles and lines, which all maps share, could not be downloaded. */
  onWorkerLost: () => void;
}

function boundsOf({ southWest, northEast }: Frame): LngLatBoundsLike {
  return [southWest, northEast];
}

/** `settings` is read afresh at each use. Without `sources` there are no tiles, but routes and pins still show. */
export function openBrowserMap(
  container: HTMLElement,
  sources: MapSources | undefined,
  settings: () => BrowserMapSettings,
  onLoad: (browserMap: BrowserMap) => void,
): BrowserMap {
  const map = new LibreMap({
    container,
    style: sources ? mapStyle(sources, SERVER_URL) : { version: 8, sources: {}, layers: [] },
    interactive: settings().interactive,
    locale: { 'Map.Title': settings().title },
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    maxZoom: 18,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  let isOpen = true;
  const browserMap: BrowserMap = {
    map,
    markerFor: (element) => new Marker({ element, subpixelPositioning: true }),
    isOpen: () => isOpen,
    close: () => {
      isOpen = false;
      map.remove();
    },
    fit: (frame, durationMs) => {
      const { inset, margin, hasStreetsAt } = settings();
      const padding = {
        top: inset.top + margin.y,
        bottom: inset.bottom + margin.y,
        left: margin.x,
        right: margin.x,
      };
      // A screen under another has no size.
      if (container.clientHeight <= padding.top + padding.bottom || container.clientWidth <= 2 * margin.x)
        return;
      const maxZoom = hasStreetsAt(pointBetween(frame.southWest, frame.northEast, 0.5))
        ? STREET_ZOOM
        : DISTRICT_ZOOM;
      map.resize().fitBounds(boundsOf(frame), { padding, maxZoom, duration: durationMs, linear: true });
    },
  };

  browserMap.fit(settings().firstFrame, 0);
  map.once('style.load', () => onLoad(browserMap));
  map.on('move', ({ originalEvent }) => originalEvent && settings().onGesture());
  map.on('moveend', () => settings().onSettle(map.getCenter().wrap()));
  // A tile that fails leaves a blank square, and the Offline bar says why. Unheard, each would be logged.
  map.on('error', (event) => {
    if (event.error.message.startsWith('Worker failed to load')) settings().onWorkerLost();
    else if (!('tile' in event)) console.error(event.error);
  });
  return browserMap;
}

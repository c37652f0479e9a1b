import type { GeoJSONSource, Marker } from 'maplibre-gl';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';
import type { BrowserMap } from './browser-map';
import { MapCredit } from './MapCredit';
import type { LineProps, PinProps, SpriteProps, SurfaceCamera, SurfaceProps } from './map-types';
import { useBrowserMap } from './use-browser-map';

const MapContext = createContext<BrowserMap | null>(null);

// These few rules stand in for MapLibre's style sheet, which would load with the first screen.
const CONTAINER: CSSProperties = { position: 'absolute', inset: 0, overflow: 'hidden', isolation: 'isolate' };
const GRABBABLE: CSSProperties = { ...CONTAINER, touchAction: 'none', cursor: 'grab' };
const PIN_CSS = 'position:absolute;top:0;left:0;pointer-events:none;will-change:transform';

export function MapSurface(props: SurfaceProps): ReactElement {
  const { cameraRef, inset, interactive, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const { browserMap, credit } = useBrowserMap(containerRef, props);
  useImperativeHandle(cameraRef, (): SurfaceCamera => ({ fit: (...move) => browserMap?.fit(...move) }));

  return (
    <>
      <div ref={containerRef} style={interactive ? GRABBABLE : CONTAINER} />
      {browserMap && <MapContext value={browserMap}>{children}</MapContext>}
      {credit && <MapCredit text={credit} bottom={inset.bottom} />}
    </>
  );
}

function useMapAround(): BrowserMap {
  const browserMap = useContext(MapContext);
  if (!browserMap) throw new Error('Lines and pins belong inside a MapSurface.');
  return browserMap;
}

/** Lines are stacked in the order in which they mount. */
export function MapLine({ points, colour, width, dashed }: LineProps): null {
  const { map, isOpen } = useMapAround();
  const id = useId();

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({ id, source: id, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } });
    return (): void => {
      if (isOpen()) map.removeLayer(id).removeSource(id);
    };
  }, [map, isOpen, id]);

  useEffect(() => {
    if (!isOpen()) return;
    map.setPaintProperty(id, 'line-color', colour).setPaintProperty(id, 'line-width', width);
    map.setPaintProperty(id, 'line-dasharray', dashed ? [2, 3] : undefined);
  }, [map, isOpen, id, colour, width, dashed]);

  useEffect(() => {
    const coordinates = points.map(({ lat, lng }) => [lng, lat]);
    if (isOpen()) void map.getSource<GeoJSONSource>(id)?.setData({ type: 'LineString', coordinates });
  }, [map, isOpen, id, points]);

  return null;
}

export function MapPin({ at: { lat, lng }, layer, children }: PinProps): ReactElement {
  const { map, markerFor } = useMapAround();
  const [marker] = useState((): Marker => {
    const element = document.createElement('div');
    element.style.cssText = `${PIN_CSS};z-index:${layer}`;
    return markerFor(element).setLngLat([lng, lat]);
  });

  useLayoutEffect(() => {
    marker.addTo(map);
    return (): void => void marker.remove();
  }, [marker, map]);
  useLayoutEffect(() => void marker.setLngLat([lng, lat]), [marker, lat, lng]);

  return createPortal(children, marker.getElement());
}

export function MapSprite({ pose, image, otherImages, size, layer, label }: SpriteProps): ReactElement {
  return (
    <MapPin at={pose} layer={layer}>
      <Image
        source={image}
        role="img"
        accessibilityLabel={label}
        style={{ width: size, height: size, transform: [{ rotate: `${pose.heading}deg` }] }}
      />
      {otherImages.map((other, index) => (
        <Image key={index} source={other} aria-hidden style={{ width: 0, height: 0 }} />
      ))}
    </MapPin>
  );
}

import type { Point } from '@ride-hailing/domain/geo';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type MapMarker, type Region } from 'react-native-maps';
import { GOOGLE_MAP_STYLE } from './google-map-style';
import type { Frame, LineProps, PinProps, SpriteProps, SurfaceCamera, SurfaceProps } from './map-types';

const CENTRE = { x: 0.5, y: 0.5 };
const DASHES = [8, 10];

function latLngOf({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function regionOf({ southWest, northEast }: Frame): Region {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

export function MapSurface(props: SurfaceProps): ReactElement {
  const { cameraRef, firstFrame, inset, margin, interactive, onReady, onGesture, onSettle, children } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(cameraRef, (): SurfaceCamera => ({
    fit: ({ southWest, northEast }, durationMs) =>
      mapRef.current?.fitToCoordinates([latLngOf(southWest), latLngOf(northEast)], {
        edgePadding: { top: margin.y, bottom: margin.y, left: margin.x, right: margin.x },
        animated: durationMs > 0,
      }),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(firstFrame)}
      // Also keeps the provider's credit clear of the sheet. Android crashes if it changes before the map is ready.
      mapPadding={isReady ? { ...inset, left: 0, right: 0 } : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="light"
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => {
        setIsReady(true);
        onReady();
      }}
      // Only Google's map says whether a change was a gesture, and only a drag is reported by both.
      onPanDrag={onGesture}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onGesture()}
      onRegionChangeComplete={({ latitude, longitude }) => onSettle({ lat: latitude, lng: longitude })}
    >
      {children}
    </MapView>
  );
}

/** A narrower line is drawn over a wider one. */
export function MapLine({ points, colour, width, dashed }: LineProps): ReactElement {
  return (
    <Polyline
      coordinates={points.map(latLngOf)}
      strokeColor={colour}
      strokeWidth={width}
      lineDashPattern={dashed ? DASHES : undefined}
      zIndex={-width}
    />
  );
}

export function MapPin({ at, layer, animated = false, children }: PinProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const redraw = (): void => markerRef.current?.redraw();
  useEffect(redraw, [children]);
  return (
    <Marker
      ref={markerRef}
      coordinate={latLngOf(at)}
      anchor={CENTRE}
      zIndex={layer}
      tracksViewChanges={animated}
      tappable={false}
    >
      <View collapsable={false} onLayout={redraw}>
        {children}
      </View>
    </Marker>
  );
}

/** On Android a marker made of views flickers when it moves; Apple's map can turn only such a marker. */
export function MapSprite({ pose, image, size, layer, label }: SpriteProps): ReactElement {
  const marker = { coordinate: latLngOf(pose), zIndex: layer, accessibilityLabel: label };
  return Platform.OS === 'android' ? (
    <Marker
      {...marker}
      image={image}
      rotation={pose.heading}
      anchor={CENTRE}
      flat
      tracksViewChanges={false}
    />
  ) : (
    <Marker {...marker}>
      <Image
        source={image}
        style={{ width: size, height: size, transform: [{ rotate: `${pose.heading}deg` }] }}
      />
    </Marker>
  );
}

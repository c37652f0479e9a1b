import { MAP_COLOURS } from '@ride-hailing/domain/map-style';
import type { MapStyleElement } from 'react-native-maps';

/** Android's map in the colours of ours. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: MAP_COLOURS.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: MAP_COLOURS.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: MAP_COLOURS.road }] },
  { elementType: 'labels.icon', stylers: [{ saturation: -100 }, { lightness: 20 }] },
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: MAP_COLOURS.park }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: MAP_COLOURS.water }] },
  { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: MAP_COLOURS.road }] },
  { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: MAP_COLOURS.roadEdge }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

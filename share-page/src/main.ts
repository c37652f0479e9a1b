import type { SharedTrip } from '@ride-hailing/domain/api/rides';
import { FIX_STALE_MS } from '@ride-hailing/domain/timings';
import { io } from 'socket.io-client';
import type { TripMap } from './trip-map';

const TEXTS = {
  en: { title: 'Shared trip', ended: 'Trip ended', stale: 'Updating location…', eta: 'Arriving in' },
  fr: {
    title: 'Trajet partagé',
    ended: 'Trajet terminé',
    stale: 'Mise à jour de la position…',
    eta: 'Arrivée dans',
  },
};
const language = navigator.language.startsWith('fr') ? 'fr' : 'en';
const texts = TEXTS[language];
const token = location.pathname.split('/').at(-1);
const [status, plate, mapBox] = ['status', 'plate', 'map'].map((id) => document.getElementById(id)!) as [
  HTMLElement,
  HTMLElement,
  HTMLElement,
];
let map: Promise<TripMap | undefined> | undefined;

function show(trip: SharedTrip, serverNow: number): void {
  plate.hidden = mapBox.hidden = trip.ended;
  if (trip.ended) {
    status.textContent = texts.ended;
    return;
  }
  const isStale = !trip.position || serverNow - trip.position.ts > FIX_STALE_MS;
  document.body.classList.toggle('stale', isStale);
  status.textContent =
    isStale || trip.etaS === null
      ? texts.stale
      : `${texts.eta} ${Math.max(1, Math.round(trip.etaS / 60))} min`;
  plate.textContent = trip.plate;
  // The plate and the minutes are still of use where the map cannot be drawn.
  map ??= import('./trip-map').then(({ openTripMap }) => openTripMap(mapBox)).catch(() => undefined);
  void map.then((opened) => opened?.(trip));
}

document.documentElement.lang = language;
document.title = texts.title;
io('/share', { auth: { token }, transports: ['websocket'] })
  .on('share:trip', show)
  .on('share:ended', () => show({ ended: true }, 0))
  .on('disconnect', () => plate.hidden || (status.textContent = texts.stale));
void fetch(`/share/${token}`).then(async (reply) => {
  if (reply.ok) show((await reply.json()) as SharedTrip, Number(reply.headers.get('x-server-time')));
});

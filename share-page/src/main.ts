import { addressOf } from '@ride-hailing/domain/api/address';
import type { ReplyOf } from '@ride-hailing/domain/api/contract';
import { SERVER_TIME_HEADER } from '@ride-hailing/domain/api/headers';
import type { SharedTrip } from '@ride-hailing/domain/api/rides';
import { formatDuration } from '@ride-hailing/domain/duration-format';
import { FIX_STALE_MS } from '@ride-hailing/domain/timings';
import { io } from 'socket.io-client';
import { mapLoader } from './map-loader';
import { language, texts } from './texts';

const ROUTE = 'GET /share/:token';
const token = location.pathname.split('/').at(-1);
const page = document.body.dataset;
const loadMap = mapLoader(document.getElementById('map')!, (url) => import(url));

function write(id: string, text: string): void {
  const element = document.getElementById(id)!;
  // A screen reader would announce even an unchanged status.
  if (element.textContent !== text) element.textContent = text;
}

function enter(state: 'loading' | 'live' | 'stale' | 'ended', status: string): void {
  page.state = state;
  write('status', status);
}

function show(trip: SharedTrip, serverNow: number): void {
  if (trip.ended) return enter('ended', texts.ended);
  const { position, etaS } = trip;
  if (!position || etaS === null || serverNow - position.ts > FIX_STALE_MS) enter('stale', texts.stale);
  else enter('live', `${texts.eta} ${formatDuration(etaS)}`);
  write('plate', trip.plate ?? '');
  // The plate and the minutes are still of use where the map cannot be drawn.
  void loadMap().then((draw) => draw?.(trip));
}

/** Spares the wait for the socket's first message, which also covers for this call if it fails. */
async function showAtOnce(): Promise<void> {
  const reply = await fetch(addressOf(ROUTE, { token }).path);
  const trip: ReplyOf<typeof ROUTE> = await reply.json();
  if (reply.ok && page.state === 'loading') show(trip, Number(reply.headers.get(SERVER_TIME_HEADER)));
}

document.documentElement.lang = language;
document.title = texts.title;
write('title', texts.title);
write('plate-label', texts.plate);
write('ended', texts.endedHint);
enter('loading', texts.loading);

showAtOnce().catch(() => undefined);
io('/share', { auth: { token }, transports: ['websocket', 'polling'], tryAllTransports: true })
  .on('share:trip', show)
  .on('share:ended', () => enter('ended', texts.ended))
  .on('disconnect', () => page.state === 'live' && enter('stale', texts.stale));

import type { RideFile } from '@ride-hailing/domain/api/operations';
import { METRES_PER_DEGREE, metresBetween, metresPerDegreeEast, type Point } from '@ride-hailing/domain/geo';
import { decodePolyline } from '@ride-hailing/domain/path';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { distance } from '../i18n/format';
import { Card } from '../kit/layout';

const [WIDTH, HEIGHT, MARGIN, SCALE_BAR] = [480, 300, 28, 80];
const SMALLEST_SPAN_M = 200;
/** A fix this far off is a fault of the phone, and would shrink the trip to a dot. */
const STRAY_M = 200_000;

/** Fits points into the picture, north up. */
function frame(points: Point[]): { place(point: Point): [x: number, y: number]; metresPerUnit: number } {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const [south, north, west, east] = [
    Math.min(...lats),
    Math.max(...lats),
    Math.min(...lngs),
    Math.max(...lngs),
  ];
  const perDegreeEastM = metresPerDegreeEast(south);
  const metresPerUnit = Math.max(
    ((east - west) * perDegreeEastM) / (WIDTH - 2 * MARGIN),
    Math.max(SMALLEST_SPAN_M, (north - south) * METRES_PER_DEGREE) / (HEIGHT - 2 * MARGIN),
  );
  return {
    metresPerUnit,
    place: ({ lat, lng }) => [
      WIDTH / 2 + ((lng - (west + east) / 2) * perDegreeEastM) / metresPerUnit,
      HEIGHT / 2 - ((lat - (south + north) / 2) * METRES_PER_DEGREE) / metresPerUnit,
    ],
  };
}

export function TraceCard({ ride }: { ride: RideFile }): ReactNode {
  const { t } = useTranslation();
  const fixes = ride.trace.filter((fix) => metresBetween(fix, ride.pickup) < STRAY_M);
  const startedAt = ride.startedAt ? Date.parse(ride.startedAt) : Infinity;
  const lines = {
    route: decodePolyline(ride.polyline),
    approach: fixes.filter(({ ts }) => ts <= startedAt),
    driven: fixes.filter(({ ts }) => ts >= startedAt),
  };
  const { place, metresPerUnit } = frame([ride.pickup, ride.destination, ...lines.route, ...fixes]);
  const summary = t('trace.fixes', { count: ride.trace.length });
  return (
    <Card title={t('trace.title')}>
      <svg className="trace" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} role="img" aria-label={summary}>
        {Object.entries(lines).map(([name, points]) => (
          <polyline key={name} className={name} points={points.map(place).join(' ')} />
        ))}
        {(['pickup', 'destination'] as const).map((end) => {
          const [x, y] = place(ride[end]);
          return <circle key={end} className={end} cx={x} cy={y} r={7} />;
        })}
        <path d={`M12 ${HEIGHT - 16}v5h${SCALE_BAR}v-5`} />
        <text x={16} y={HEIGHT - 18}>
          {distance(SCALE_BAR * metresPerUnit)}
        </text>
      </svg>
      <ul className="legend">
        <li className="pickup">{t('rides.pickup')}</li>
        <li className="destination">{t('rides.destination')}</li>
        <li className="route">{t('rides.planned')}</li>
        <li className="approach">{t('trace.approach')}</li>
        <li className="driven">{t('rides.driven')}</li>
      </ul>
      <small>{summary}</small>
    </Card>
  );
}

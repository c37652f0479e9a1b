import type { ReactNode } from 'react';
import type { Tone } from './layout';

export interface Bar {
  /** Under the bar. Where there are many, some are left blank. */
  tick: string;
  /** All that the bar shows, in words. */
  description: string;
  /** One for each series, from the bottom up. */
  values: number[];
}

interface BarsProps {
  title: string;
  series: { name: string; tone: Tone }[];
  bars: Bar[];
  /** Writes the value at the top of the plot. */
  format(value: number): string;
}

/** Stacked bars, scaled to the tallest. */
export function Bars({ title, series, bars, format }: BarsProps): ReactNode {
  const top = Math.max(...bars.map(({ values }) => values.reduce((sum, value) => sum + value, 0)));
  return (
    <figure className="plot">
      <figcaption>{title}</figcaption>
      <small aria-hidden>{format(top)}</small>
      <div className="bars">
        {bars.map(({ tick, description, values }) => (
          <div key={description} role="img" aria-label={description} title={description}>
            <div className="pile">
              {series.map(({ name, tone }, index) => (
                <i
                  key={name}
                  className={tone}
                  style={{ height: `${(100 * values[index]!) / (top || 1)}%` }}
                />
              ))}
            </div>
            <small>{tick}</small>
          </div>
        ))}
      </div>
      {series.length > 1 && (
        <ul className="legend">
          {series.map(({ name, tone }) => (
            <li key={name}>
              <i className={tone} />
              {name}
            </li>
          ))}
        </ul>
      )}
    </figure>
  );
}

import { useId, type ReactNode } from 'react';

interface Titled {
  title: string;
  /** Shown beside the title. */
  badges?: ReactNode;
  lead?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, badges, lead, actions, children }: Titled): ReactNode {
  return (
    <>
      <title>{title}</title>
      <div className="heading">
        <h1>{title}</h1>
        {badges}
        <div className="buttons">{actions}</div>
        {lead && <p>{lead}</p>}
      </div>
      {children}
    </>
  );
}

export function Card({ title, badges, lead, actions, children }: Titled): ReactNode {
  const id = useId();
  return (
    <section className="card" aria-labelledby={id}>
      <div className="heading">
        <h2 id={id}>{title}</h2>
        {badges}
        <div className="buttons">{actions}</div>
        {lead && <p>{lead}</p>}
      </div>
      {children}
    </section>
  );
}

export type Tone = 'green' | 'amber' | 'red' | 'blue' | 'grey';

export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return <span className={`pill ${tone}`}>{children}</span>;
}

export type Fact = [label: string, value: ReactNode];

/** A fact with nothing to show is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <dl className="facts">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

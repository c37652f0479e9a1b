import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'wouter';
import type { Choice } from '../forms/fields';

interface FiltersProps {
  choices: Choice[];
  search: { name: string; label: string; maxLength: number };
}

/** What `Filters` put in the address, as a list's query. */
export function useFilters<Shown extends string, Search extends string>(
  choices: readonly Shown[],
  search: Search,
): { show?: Shown } & Partial<Record<Search, string>> {
  const [params] = useSearchParams();
  const typed = { [search]: params.get(search) ?? undefined } as Partial<Record<Search, string>>;
  return { ...typed, show: choices.find((choice) => choice === params.get('show')) };
}

/** The choice is kept in the address, as `show`, so that Back and a reload return to the same list. */
export function Filters({ choices, search }: FiltersProps): ReactNode {
  const { t } = useTranslation();
  const [params, setParams] = useSearchParams();
  const typed = params.get(search.name) ?? '';
  const set = (name: string, value: string): void =>
    setParams({ ...Object.fromEntries(params), [name]: value }, { replace: true });
  return (
    <div className="filters">
      <form
        role="search"
        onSubmit={(event) => {
          event.preventDefault();
          set(search.name, String(new FormData(event.currentTarget).get(search.name)).trim());
        }}
      >
        <input
          key={typed}
          type="search"
          name={search.name}
          maxLength={search.maxLength}
          aria-label={search.label}
          placeholder={search.label}
          defaultValue={typed}
          autoFocus={params.has(search.name)}
          onChange={({ target }) => target.value === '' && set(search.name, '')}
        />
        <button>{t('search')}</button>
      </form>
      <div className="chips">
        {[{ value: '', label: t('all') }, ...choices].map(({ value, label }) => (
          <button
            key={value}
            aria-pressed={value === (params.get('show') ?? '')}
            onClick={() => set('show', value)}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

import type { CityData } from '@ride-hailing/domain/api/city-data';
import { useQuery } from '@tanstack/react-query';
import { useId, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '../api/request';
import { count, moment } from '../i18n/format';
import { Card, Facts, Pill } from '../kit/layout';
import { Loaded } from '../kit/Loaded';
import { notify } from '../kit/Notices';
import { Table } from '../kit/Table';

function Command({ purpose, text }: { purpose: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const [id, code] = [useId(), useRef<HTMLElement>(null)];
  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      notify(t('cityData.copied'));
    } catch {
      // A page served without HTTPS has no clipboard.
      getSelection()?.selectAllChildren(code.current!);
      notify(t('cityData.copyByHand'));
    }
  }
  return (
    <div className="command" role="group" aria-labelledby={id}>
      <h3 id={id}>{purpose}</h3>
      <code ref={code}>{text}</code>
      <button onClick={copy}>{t('cityData.copy')}</button>
    </div>
  );
}

function Contents({ data: { streets, houses, imports, commands } }: { data: CityData }): ReactNode {
  const { t } = useTranslation();
  const hasExtract = imports.some(({ kind }) => kind === 'EXTRACT');
  return (
    <>
      {imports.length > 0 && (
        <Facts
          facts={[
            [t('cityData.streets'), count(streets)],
            [t('cityData.houses'), count(houses)],
          ]}
        />
      )}
      <Table
        rows={imports}
        empty={t(commands ? 'cityData.none' : 'cityData.ignored')}
        columns={[
          {
            title: t('cityData.data'),
            cell: ({ kind, name }) => (
              <>
                {t(`cityData.kinds.${kind}`)}
                {name && <small>{name}</small>}
              </>
            ),
          },
          { title: t('cityData.file'), cell: ({ file }) => file ?? t('cityData.unknown') },
          {
            title: t('cityData.importedAt'),
            kind: 'short',
            cell: ({ importedAt }) => (importedAt ? moment(importedAt) : t('cityData.unknown')),
          },
        ]}
      />
      {commands && (
        <>
          <Command
            purpose={t(hasExtract ? 'cityData.renewExtract' : 'cityData.addExtract')}
            text={commands.extract}
          />
          {commands.addresses && <Command purpose={t('cityData.addAddresses')} text={commands.addresses} />}
          <small>{t('cityData.howToRun')}</small>
        </>
      )}
    </>
  );
}

export function CityDataCard({ cityId }: { cityId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['/cities/data', cityId],
    queryFn: () => request('GET /ops/cities/:id/data', { params: { id: cityId } }),
  });
  const { data } = query;
  return (
    <Card
      title={t('cityData.title')}
      badges={
        data && (
          <Pill tone={data.hasRoads ? 'green' : 'amber'}>
            {t(data.hasRoads ? 'cityData.byRoad' : 'cityData.approximate')}
          </Pill>
        )
      }
      lead={data?.streets === 0 && !data.hasRoads ? t('cityData.bareLead') : undefined}
    >
      <Loaded query={query}>{(loaded) => <Contents data={loaded} />}</Loaded>
    </Card>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '../api/request';
import { money, tripSize } from '../i18n/format';
import { Dialog, FormDialog } from '../kit/Dialog';
import { Facts } from '../kit/layout';
import { Loaded } from '../kit/Loaded';

const NOTHING = z.object({});

function EndTripDialog({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // Read once each time that the dialog opens, so that the bill does not change under the pointer.
  const query = useQuery({
    queryKey: ['/rides/:id/end', id],
    queryFn: () => request('GET /ops/rides/:id/end', { params: { id } }),
    gcTime: 0,
    enabled: ({ state }) => state.data === undefined,
  });
  const bill = query.data;
  if (!bill) {
    return (
      <Dialog title={t('rides.end.title')} onClose={onClose}>
        <Loaded query={query}>{() => null}</Loaded>
        <button type="button" onClick={onClose}>
          {t('back')}
        </button>
      </Dialog>
    );
  }
  return (
    <FormDialog
      title={t('rides.end.title')}
      label={t('rides.end.label')}
      consequence={t(bill.byRoute ? 'rides.end.byRoute' : 'rides.end.consequence')}
      destructive
      schema={NOTHING}
      start={{}}
      act={() => request('POST /ops/rides/:id/end', { params: { id }, body: { asOf: bill.asOf } })}
      onClose={onClose}
    >
      <div className="field wide">
        <Facts
          facts={[
            [t('rides.end.billed'), tripSize(bill.distanceM, bill.durationS)],
            [t('rides.end.fare'), <strong key="fare">{money(bill.fare, bill.currency)}</strong>],
          ]}
        />
      </div>
    </FormDialog>
  );
}

/** Ends a trip in its driver's place, after showing what that bills. */
export function EndTripButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button type="button" className="danger" onClick={() => setOpen(true)}>
        {t('rides.end.label')}
      </button>
      {isOpen && <EndTripDialog id={id} onClose={() => setOpen(false)} />}
    </>
  );
}

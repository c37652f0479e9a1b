import type { Ride } from '@ride-hailing/domain/api/rides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { typeName } from '../payments/method-text';
import { RouteSummary } from '../ride/RouteSummary';
import { TripAmount } from './TripAmount';
import { TripStatus } from './TripStatus';

/** A past trip's date, amount, route and status. In a trip's detail, addresses wrap and the receipt gives the amounts. */
export function TripOutline({ ride, inDetail = false }: { ride: Ride; inDetail?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  return (
    <>
      <Row>
        <Stack grow>
          <Text variant="captionStrong">{dateTime(ride.createdAt)}</Text>
        </Stack>
        {!(inDetail && ride.receipt) && <TripAmount ride={ride} />}
      </Row>
      <RouteSummary pickup={ride.pickup} destination={ride.destination} lines={inDetail ? 4 : 1} />
      <Row spread>
        <TripStatus ride={ride} />
        <Text variant="caption" color="secondary">
          {t(`common.kinds.${ride.kind}`)} · {typeName(ride.paymentType)}
        </Text>
      </Row>
    </>
  );
}

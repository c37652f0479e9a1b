import type { Earnings } from '@ride-hailing/domain/api/drivers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { IconButton } from '../kit/IconButton';
import { Row, Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { noonOf } from './noon-of';

interface WeekStepperProps {
  weeksAgo: number;
  /** Undefined until that week has loaded. */
  earnings?: Earnings;
  onChange: (weeksAgo: number) => void;
}

export function WeekStepper({ weeksAgo, earnings, onChange }: WeekStepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const monday = earnings?.days[0]?.date;
  const dated = monday ? t('driver.earnings.weekOf', { date: format.date(noonOf(monday)) }) : '…';
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('driver.earnings.previousWeek')}
        disabled={!earnings?.hasEarlier}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <Stack grow>
        <Text variant="strong" centered aria-live="polite">
          {weeksAgo === 0 ? t('driver.earnings.thisWeek') : dated}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label={t('driver.earnings.nextWeek')}
        disabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </Row>
  );
}

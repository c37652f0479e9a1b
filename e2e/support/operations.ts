import { expect } from '@playwright/test';
import type { Service } from './service';

export const VEHICLE = { model: 'Toyota Corolla', colour: 'Grey', plate: 'AB-123-CD' };

/** A verified VTC driver in Paris, unless `driver` says otherwise. */
export async function enrolDriver(
  service: Service,
  driver: { phone: string; firstName: string; cityId?: string; verificationStatus?: string },
): Promise<void> {
  const checkedAt = '2025-01-06T09:00:00Z';
  const reply = await fetch(`${service.url}/ops/drivers`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${service.opsToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      verificationStatus: 'VERIFIED',
      trainingCompletedAt: checkedAt,
      lastCheckAt: checkedAt,
      vehicle: VEHICLE,
      kinds: ['VTC'],
      cityId: 'paris',
      ...driver,
    }),
  });
  expect(reply.ok, await reply.text()).toBe(true);
}

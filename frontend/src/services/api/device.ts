import type { Device } from '@ride-hailing/domain/api/accounts';
import { signedCall } from '../signed-call';

export async function saveDevice(body: Device): Promise<void> {
  await signedCall('PUT /account/device', { body });
}

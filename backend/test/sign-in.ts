import { call } from './people';
import type { TestServer } from './server';

let numbers = 0;
export const unusedPhone = () => `+336130${String(++numbers).padStart(5, '0')}`;

/** Signs in with a French number as the app does, by a texted code. */
export async function signIn(server: TestServer, phone = unusedPhone()) {
  await call(server, null, 'POST', '/auth/otp/request', { countryCode: 'FR', phone });
  return (await call(server, null, 'POST', '/auth/otp/verify', { phone, code: server.codeSentTo(phone) }))
    .body;
}

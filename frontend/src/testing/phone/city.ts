import type { SignedIn } from '@ride-hailing/domain/api/accounts';
import type { Place } from '@ride-hailing/domain/api/common';
import type { Ride } from '@ride-hailing/domain/api/rides';
import type { Point } from '@ride-hailing/domain/geo';
import { create, type AxiosInstance } from 'axios';
import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

const ROOT = path.join(__dirname, '../../../..');

/** Everything but the phone under test: the real server, on a clock that the test moves, with its riders and operations. */
export class City {
  private constructor(
    private readonly server: ChildProcess,
    readonly url: string,
    private readonly opsToken: string,
    readonly startedAt: number,
  ) {}

  static async start(): Promise<City> {
    const env = { NODE_ENV: 'test', PATH: process.env.PATH } as const;
    const server = fork('backend/test/stepped-server.ts', { cwd: ROOT, env, execArgv: ['--import', 'tsx'] });
    const [{ url, opsToken, now }] = await once(server, 'message');
    return new City(server, url, opsToken, now);
  }

  async stop(): Promise<void> {
    this.server.disconnect();
    await once(this.server, 'exit');
  }

  /** Resolves once the server has done all that fell due. */
  async passMs(passMs: number): Promise<void> {
    await this.ask({ passMs });
  }

  async signIn(phone: string): Promise<SignedIn> {
    await this.client().post('/auth/otp/request', { countryCode: 'FR', phone });
    const { code } = await this.ask({ codeSentTo: phone });
    return (await this.client().post('/auth/otp/verify', { phone, code })).data;
  }

  async enrolDriver(phone: string): Promise<SignedIn> {
    const checkedAt = new Date(this.startedAt).toISOString();
    await this.client(this.opsToken).put('/ops/drivers', {
      phone,
      firstName: 'Karim',
      verificationStatus: 'VERIFIED',
      trainingCompletedAt: checkedAt,
      lastCheckAt: checkedAt,
      vehicle: { model: 'Toyota Corolla', colour: 'Grey', plate: 'AB-123-CD' },
      kinds: ['VTC'],
      cityId: 'paris',
    });
    return this.signIn(phone);
  }

  async newRider(phone: string): Promise<AxiosInstance> {
    const rider = this.client((await this.signIn(phone)).accessToken);
    await rider.patch('/account', { firstName: 'Awa' });
    return rider;
  }

  async book(rider: AxiosInstance, pickup: Place, destination: Place): Promise<Ride> {
    const { options } = (await rider.post('/estimates', { pickup, destination })).data;
    const [cash] = (await rider.get('/payment-methods')).data;
    const request = { quoteId: options[0].quoteId, paymentMethodId: cash.id, splitCount: 1 };
    return (await rider.post('/rides', request, { headers: { 'Idempotency-Key': randomUUID() } })).data;
  }

  /** The car as a shared link shows it. */
  async carAt(token: string): Promise<Point> {
    return (await this.client().get(`/share/${token}`)).data.position;
  }

  async ride(rideId: string): Promise<Ride & { offers: unknown[] }> {
    return (await this.client(this.opsToken).get(`/ops/rides/${rideId}`)).data;
  }

  private client(token?: string): AxiosInstance {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return create({ baseURL: this.url, proxy: false, headers });
  }

  private async ask(message: object): Promise<{ code: string }> {
    this.server.send(message);
    return (await once(this.server, 'message'))[0];
  }
}

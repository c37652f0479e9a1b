import { SERVER_TIME_HEADER } from '@ride-hailing/domain/api/headers';
import { Refusal } from '@ride-hailing/domain/refusal';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { httpClient } from '../services/transport';

interface Call {
  /** As in `POST /rides`. */
  route: string;
  body: Record<string, unknown>;
  query: Record<string, unknown>;
  token: string | undefined;
  idempotencyKey: string | undefined;
}

/** Returns the reply, a `Refusal`, or one of the two ways of not replying. */
type Script = (call: Call) => unknown;

export const UNREACHABLE = Symbol('the connection fails');
export const SILENCE = Symbol('no reply within the time-out');

/** Answers the app's real HTTP client from a script. */
export class ScriptedServer {
  readonly calls: Call[] = [];
  /** How far the server's clock is ahead of the phone's. */
  aheadMs = 0;
  /** While set, it answers every route. */
  outage: typeof UNREACHABLE | typeof SILENCE | null = null;
  private readonly scripts = new Map<string, Script>();

  constructor() {
    httpClient.defaults.adapter = (request): Promise<AxiosResponse> => this.answer(request);
  }

  on(route: string, script: Script): this {
    this.scripts.set(route, script);
    return this;
  }

  callsTo(route: string): Call[] {
    return this.calls.filter((call) => call.route === route);
  }

  now(): number {
    return Date.now() + this.aheadMs;
  }

  private async answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const call: Call = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: JSON.parse(config.data ?? '{}'),
      query: config.params ?? {},
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      idempotencyKey: config.headers.get('Idempotency-Key')?.toString(),
    };
    this.calls.push(call);
    const reply = this.outage ?? (await this.scripts.get(call.route)?.(call)) ?? new Refusal('NOT_FOUND');
    if (reply === UNREACHABLE) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (reply === SILENCE) {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
    }
    const [status, data] = reply instanceof Refusal ? [reply.status, reply.body] : [200, reply];
    return { status, data, statusText: '', config, headers: { [SERVER_TIME_HEADER]: String(this.now()) } };
  }
}

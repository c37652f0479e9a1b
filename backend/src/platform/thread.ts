import { parentPort, Worker } from 'node:worker_threads';
import { isRefusalBody, Refusal } from '@ride-hailing/domain/refusal';

/** Functions whose arguments and results can be copied between threads. */
type Service<Self> = Record<keyof Self, (...given: never[]) => Promise<unknown>>;
type Call = [id: number, name: string, given: unknown[]];
/** A copied error keeps only its message and stack, so its other fields travel beside it. */
type Answer = [id: number, result: unknown, failure?: [error: Error, fields: Record<string, unknown>]];

export interface Thread<Served extends Service<Served>> {
  call<Name extends keyof Served & string>(
    name: Name,
    ...given: Parameters<Served[Name]>
  ): Promise<Awaited<ReturnType<Served[Name]>>>;
  /** Whether it was stopped or has crashed. Every call then fails. */
  hasEnded(): boolean;
  stop(): Promise<void>;
}

/** For a thread's entry file. Calls start in the order that they were made. */
export function serveOnThread<Served extends Service<Served>>(service: Served): void {
  const answer = (...parts: Answer): void => parentPort!.postMessage(parts);
  parentPort!.on('message', ([id, name, given]: Call) => {
    service[name as keyof Served](...(given as never[])).then(
      (result) => answer(id, result),
      (error: Error) => answer(id, undefined, [error, { ...error }]),
    );
  });
}

/** Runs a file that calls `serveOnThread`. It keeps the process alive only while a call is unanswered. */
export function startThread<Served extends Service<Served>>(entry: URL): Thread<Served> {
  const worker = new Worker(entry);
  const unanswered = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  let lastId = 0;
  let endedBy: Error | undefined;

  worker.on('message', ([id, result, failure]: Answer) => {
    const caller = unanswered.get(id);
    unanswered.delete(id);
    if (unanswered.size === 0) worker.unref();
    if (!failure) return caller?.resolve(result);
    const [error, { body, ...fields }] = failure;
    caller?.reject(isRefusalBody(body) ? new Refusal(body.code, body) : Object.assign(error, fields));
  });
  function end(error: Error): void {
    endedBy ??= error;
    for (const caller of unanswered.values()) caller.reject(endedBy);
    unanswered.clear();
  }
  worker.on('error', end).on('exit', () => end(new Error('The thread has ended.')));

  function call(name: string, ...given: unknown[]): Promise<unknown> {
    return new Promise((resolve, reject) => {
      if (endedBy) throw endedBy;
      worker.postMessage([++lastId, name, given] satisfies Call);
      if (unanswered.size === 0) worker.ref();
      unanswered.set(lastId, { resolve, reject });
    });
  }
  return {
    call: call as Thread<Served>['call'],
    hasEnded: () => endedBy !== undefined,
    async stop() {
      worker.ref();
      await worker.terminate();
    },
  };
}

import type { BrowserContext } from '@playwright/test';

function leavesMachine(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return /^(http|ws)s?:$/.test(protocol) && !['127.0.0.1', 'localhost'].includes(hostname);
}

/** Collects what no test may cause: a console error, an uncaught exception or a request to another machine. */
export class Watchdog {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  watch(context: BrowserContext): void {
    const noteAddress = (url: string): void => {
      if (leavesMachine(url)) this.seen.push(`Request to ${url}`);
    };
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (failure) => this.seen.push(`Uncaught ${failure.error().stack}`));
    context.on('request', (request) => noteAddress(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => noteAddress(socket.url())));
  }

  /** Chromium itself logs every refused or cut request, so a test that causes one says so: `/status of 400/`. */
  allow(...patterns: RegExp[]): void {
    this.allowed.push(...patterns);
  }

  complaints(): string[] {
    return this.seen.filter((line) => !this.allowed.some((pattern) => pattern.test(line)));
  }
}

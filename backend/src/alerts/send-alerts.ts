import type { AlertsContext } from './context';
import { pushAlerts } from './push';
import { textOnArrival } from './text-on-arrival';

/** Reaches phones that have no socket, by the means that the operator has set up. */
export function sendAlerts(ctx: AlertsContext): void {
  const { pushWebhookUrl, smsOnArrival } = ctx.settings;
  if (pushWebhookUrl) pushAlerts(ctx, pushWebhookUrl);
  if (smsOnArrival) textOnArrival(ctx);
}

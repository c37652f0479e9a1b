import { webhook } from '../platform/webhook';

export type SendSms = (message: { to: string; text: string }) => Promise<void>;

export const smsWebhook: (url: string) => SendSms = webhook;

import { Share } from 'react-native';

/** `copied` is a browser without a share sheet; the caller should say so. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed';

/** Opens the share sheet. A link belongs in the message, since Android drops the `url` field. */
export async function shareText(message: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

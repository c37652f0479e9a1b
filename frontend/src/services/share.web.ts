import * as Clipboard from 'expo-clipboard';
import type { ShareOutcome } from './share';

export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    // Most desktop browsers have no share sheet.
    if (!(await Clipboard.setStringAsync(text))) throw error;
    return 'copied';
  }
}

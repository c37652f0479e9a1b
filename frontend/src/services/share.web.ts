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

export async function shareTextFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}

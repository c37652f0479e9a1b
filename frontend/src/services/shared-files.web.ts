export async function shareTextFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}

/** A download is the person's own to keep. */
export async function forgetSharedFiles(): Promise<void> {}

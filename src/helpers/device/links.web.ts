export const shareLabel: string = 'Copy link';

export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}

/** Browsers withhold the clipboard on plain http and when the user says no. */
export async function shareLink(_title: string, url: string): Promise<string | null> {
  try {
    await navigator.clipboard.writeText(url);
    return 'Link copied';
  } catch {
    window.prompt('Copy this link', url);
    return null;
  }
}

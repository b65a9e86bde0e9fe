/**
 * One spelling for each server, since a phone's data is filed under it. Null when the text is no address.
 * "obra.example.com" and "https://OBRA.example.com/api/" are the same server.
 */
export function normalizeServerAddress(typed: string): string | null {
  const text = typed.trim();
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    if (/\s/.test(text) || !/^https?:$/.test(url.protocol) || url.username) return null;
    return url.origin + url.pathname.replace(/(\/(api|phone))?\/*$/, '');
  } catch {
    return null;
  }
}

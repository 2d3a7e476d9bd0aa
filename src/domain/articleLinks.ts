import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { find } from 'linkifyjs';

/** A link sits near the start of shared text, and scanning a pasted book would block input. */
const MAX_SCANNED_LENGTH = 20_000;
const WEB_SCHEME = /^https?:\/\//i;
/** Punctuation that ends a link in running text, which linkify does not know. */
const TYPOGRAPHIC_PUNCTUATION = /[“”«»…。、，！？：；【】《》\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const TRACKING_PARAMETER = /^(?:utm_\w+|fbclid|gclid|dclid|msclkid|igshid|mc_[ce]id|_hsenc|_hsmi)(?:=|$)/i;

function parseWebUrl(text: string): string | null {
  if (!WEB_SCHEME.test(text) || !URL.canParse(text)) return null;
  const url = new URL(text);
  url.username = '';
  url.password = '';
  return url.href;
}

/** Returns the web link in typed, pasted or shared text, without any credentials, or null. */
export function findLink(text: string): string | null {
  const scannedText = text.slice(0, MAX_SCANNED_LENGTH).replace(TYPOGRAPHIC_PUNCTUATION, ' ').trim();
  // A link on its own is whole, even when it ends in a full stop.
  if (/^https?:\/\/\S+$/i.test(scannedText)) return parseWebUrl(scannedText);
  const links = find(scannedText, 'url', { defaultProtocol: 'https' }).filter(({ href }) => WEB_SCHEME.test(href));
  // A title may name a site ("Example.com opens a shop") before the link itself.
  const link = links.find(({ value }) => WEB_SCHEME.test(value)) ?? links[0];
  return link ? parseWebUrl(link.href) : null;
}

/** `example.org` */
export function getSiteHost(link: string): string {
  return new URL(link).hostname.replace(/^www\./, '');
}

/** An article's `contentHash`. It ignores the scheme, `www.`, a final slash, tracking parameters and the fragment. */
export function hashLink(link: string): string {
  const { port, pathname, search } = new URL(link);
  const parameters = search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER.test(parameter));
  return bytesToHex(
    sha256(utf8ToBytes(`${getSiteHost(link)}:${port}${pathname.replace(/\/$/, '')}?${parameters.join('&')}`)),
  );
}

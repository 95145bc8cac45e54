/** Turns what someone typed as a link into a URL that the playbook accepts. */

const URL_PATTERN = /^(https?:\/\/|mailto:|tel:)(\S+)$/i;
const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/]+\.[^\s@/]+$/;
const PHONE_PATTERN = /^\+?[\d\s()-]*\d{2}[\d\s()-]*$/;
const HOST_PATTERN = /^[^\s/:@.]+(\.[^\s/:@.?#]+)+(:\d+)?([/?#]\S*)?$/;

/** Accepts a web address, an email address or a phone number. Returns null for anything else. */
export function parseLinkAddress(text: string): string | null {
  const address = text.trim();
  const [, scheme, remainder] = URL_PATTERN.exec(address) ?? [];
  if (scheme && remainder) return scheme.toLowerCase() + remainder;
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  // The "(0)" of "+44 (0)20" is not dialled after a country code.
  if (PHONE_PATTERN.test(address)) return `tel:${address.replace(/(?!^)\(0\)|[^\d+]/g, '')}`;
  return HOST_PATTERN.test(address) ? `https://${address}` : null;
}

import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '@/domain/validation/limits';

/** The messages of these schemas' own issues. The Server screen translates them. */
export const SERVER_VALIDATION_CODES = ['invalidUrl', 'insecureUrl', 'invalidAccessKey'] as const;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** What an HTTP header and a URL carry unchanged. */
const VISIBLE_ASCII_PATTERN = /^[!-~]*$/;

/** NFKC, because a Japanese keyboard types full-width letters. */
const asciiInputSchema = z.string().normalize('NFKC').trim().max(MAX_TEXT_LENGTH, 'tooLong');

function parseBaseUrl(text: string): URL | null {
  const absoluteUrl = SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  if (!VISIBLE_ASCII_PATTERN.test(text) || !URL.canParse(absoluteUrl)) return null;
  const url = new URL(absoluteUrl);
  const hasExtraParts = url.username || url.password || url.search || url.hash;
  return ['https:', 'http:'].includes(url.protocol) && !hasExtraParts ? url : null;
}

/** Outputs the origin and the path prefix, without a trailing slash. */
export const serverUrlSchema = asciiInputSchema.min(1, 'required').transform((text, context) => {
  const url = parseBaseUrl(text);
  if (url && (url.protocol === 'https:' || LOOPBACK_HOSTS.includes(url.hostname))) {
    return url.origin + url.pathname.replace(/\/+$/, '');
  }
  context.addIssue({ code: 'custom', message: url ? 'insecureUrl' : 'invalidUrl' });
  return z.NEVER;
});

export const serverSettingsSchema = z.object({
  serverUrl: serverUrlSchema,
  /** Empty stands for the stored key. */
  accessKey: asciiInputSchema.regex(VISIBLE_ASCII_PATTERN, 'invalidAccessKey'),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

export function getServerHost(serverUrl: string): string {
  return new URL(serverUrl).host;
}

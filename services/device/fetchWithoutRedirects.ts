import { fetch } from 'expo/fetch';

/**
 * Resolves to a 3xx response instead of following it, so that the access key and the records
 * reach only the address that the user entered.
 */
export function fetchWithoutRedirects(url: string, init: RequestInit): Promise<Response> {
  return fetch(url, { ...init, redirect: 'manual', credentials: 'omit' });
}

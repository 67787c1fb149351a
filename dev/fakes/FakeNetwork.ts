import type { AppServices, NetworkStatus, Unsubscribe } from '@/services/appServices';

export type FetchHandler = AppServices['fetch'];

export interface RecordedRequest {
  url: string;
  init: RequestInit;
}

/** A connectivity switch, and a `fetch` that obeys it. */
export class FakeNetwork implements NetworkStatus {
  /** Every `fetch` call, including those rejected while offline. */
  readonly requests: RecordedRequest[] = [];
  private isOnline = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private handler: FetchHandler) {}

  async isConnected(): Promise<boolean> {
    return this.isOnline;
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    this.requests.push({ url, init });
    if (!this.isOnline) throw new TypeError('Network request failed');
    return this.handler(url, init);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.isOnline) return;
    this.isOnline = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }

  setHandler(handler: FetchHandler): void {
    this.handler = handler;
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}

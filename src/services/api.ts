import * as v from 'valibot';

const TIME_LIMIT_MS = 10_000;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

const signedUrl = v.object({ url: v.string(), expiresAt: v.string() });

export type Api = {
  /** The backend's address, which also serves the web build. */
  address: string;
  fetchCatalogue(): Promise<string>;
  /** For pictures and transcripts, which need no signature. */
  publicUrl(path: string): string;
  /** Asks anew on each call. */
  signedUrl(path: string): Promise<v.InferOutput<typeof signedUrl>>;
};

/** Null when the address is missing, or is plain HTTP beyond this device where that is not allowed. */
export function checkAddress(address: string | undefined, allowPlainHttp: boolean): string | null {
  if (!address || !URL.canParse(address)) return null;
  const { protocol, hostname } = new URL(address);
  const safe = protocol === 'https:' || (protocol === 'http:' && (allowPlainHttp || LOOPBACK.test(hostname)));
  return safe ? address.replace(/\/+$/, '') : null;
}

export class UnusableAddressError extends Error {}

export function createApi(given: string | undefined, { allowPlainHttp = false } = {}): Api {
  const address = checkAddress(given, allowPlainHttp) ?? '';

  async function getText(path: string) {
    if (!address) throw new UnusableAddressError('EXPO_PUBLIC_API_URL must be an HTTPS address');
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS);
    try {
      const response = await fetch(address + path, { signal: controller.signal });
      if (!response.ok) throw new Error(`The backend answered ${response.status}`);
      return await response.text();
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    address,
    fetchCatalogue: () => getText('/catalogue.json'),
    publicUrl: (path) => [address, ...path.split('/').filter(Boolean).map(encodeURIComponent)].join('/'),
    async signedUrl(path) {
      const answer = v.parse(signedUrl, JSON.parse(await getText(`/media-url?path=${encodeURIComponent(path)}`)));
      return { ...answer, url: answer.url.startsWith('/') ? address + answer.url : answer.url };
    },
  };
}

import { networkInterfaces } from 'node:os';

/** The origins at which other devices reach `port` on this computer, one per external IPv4 address. */
export function listLanOrigins(port: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);
}

import { test as base, expect } from '@playwright/test';
import { startBackend } from './backend';

export { expect };

export const SEOPJIKOJI = { latitude: 33.4303, longitude: 126.9296 };
/** On the island, and far from any site. */
export const HALLASAN = { latitude: 33.3617, longitude: 126.5292 };
export const SEOUL = { latitude: 37.5665, longitude: 126.978 };

/** Each test has a backend of its own, reaches nothing else, and fails on an uncaught error or a console warning. */
export const test = base.extend({
  async backend({ browserName: _ }, provide) {
    const backend = await startBackend();
    await provide(backend);
    await backend.stop();
  },
  baseURL: ({ backend }, provide) => provide(backend.url),
  /** Patterns for errors that a test causes on purpose. */
  expectedErrors: ({ browserName: _ }, provide) =>
    provide([/^Failed to load resource: net::/, /GL Driver Message/, /Service Worker registration blocked/]),
  async context({ context, expectedErrors }, provide) {
    const errors: string[] = [];
    await context.route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => {
      errors.push(`Asked for ${route.request().url()}`);
      return route.abort();
    });
    context.on('weberror', (error) => errors.push(error.error().message));
    context.on('console', (line) => ['error', 'warning'].includes(line.type()) && errors.push(line.text()));
    await provide(context);
    expect(errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error)))).toEqual([]);
  },
});

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { server, useTestServer } from '../support/server.ts';

const consoleDirectory = mkdtempSync(path.join(tmpdir(), 'spotlit-console-'));
const indexPath = path.join(consoleDirectory, 'index.html');

useTestServer({ settings: { consoleDirectory } });

beforeEach(() => {
  mkdirSync(path.join(consoleDirectory, 'assets'), { recursive: true });
  writeFileSync(indexPath, '<title>Spotlit</title>');
  writeFileSync(path.join(consoleDirectory, 'assets/index-1a2b.js'), 'export {};');
});
afterAll(() => rmSync(consoleDirectory, { recursive: true }));

const fetchPath = (urlPath: string) => fetch(server.url + urlPath);

test.each(['/console', '/console/', '/console/openings/1/analytics'])(
  'serves the page at %s',
  async (urlPath) => {
    const response = await fetchPath(urlPath);

    expect(await response.text()).toBe('<title>Spotlit</title>');
  },
);

test('allows the page to load only from its own origin, and nothing inline', async () => {
  const response = await fetchPath('/console/');

  expect(response.headers.get('content-security-policy')?.split(';')).toEqual([
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    "media-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

test('forbids caching the page', async () => {
  const response = await fetchPath('/console/');

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('allows caching an asset for a year', async () => {
  const response = await fetchPath('/console/assets/index-1a2b.js');

  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('answers 404 for a missing asset', async () => {
  const response = await fetchPath('/console/assets/index-0000.js');

  expect(response.status).toBe(404);
});

test('answers 404 when the console is not built', async () => {
  rmSync(indexPath);

  const response = await fetchPath('/console/');

  expect(response.status).toBe(404);
});

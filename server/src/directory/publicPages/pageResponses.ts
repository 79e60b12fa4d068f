import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { requireFound } from '../../http/errors.js';
import type { Locale } from '../../shared/schemas.js';
import { PAGE_MESSAGES } from './pageMessages.js';

// src/ and dist/ are both siblings of assets/.
const ASSET_DIRECTORY = new URL('../../../assets/', import.meta.url);

const PUBLIC_ASSETS = new Map([
  ['page.css', { directory: 'public-page', contentType: 'text/css' }],
  ['logo.svg', { directory: 'public-page', contentType: 'image/svg+xml' }],
  ['Cairo-Regular.ttf', { directory: 'fonts', contentType: 'font/ttf' }],
  ['Cairo-Bold.ttf', { directory: 'fonts', contentType: 'font/ttf' }],
]);

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const templates = new Eta({
  views: fileURLToPath(new URL('public-page', ASSET_DIRECTORY)),
  autoEscape: true,
  cache: true,
});

export function createHtmlResponse(
  templateName: 'dentist' | 'legal' | 'notFound',
  locale: Locale,
  model: object,
  status = 200,
): BinaryResponse {
  return new BinaryResponse({
    status,
    contentType: 'text/html',
    body: templates.render(templateName, {
      ...model,
      locale,
      messages: PAGE_MESSAGES[locale],
    }),
    headers: {
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      'Content-Language': locale,
      Vary: 'Accept-Language',
    },
  });
}

export function createSitemapResponse(
  templateName: 'sitemap' | 'sitemapIndex',
  urls: string[],
): BinaryResponse {
  return new BinaryResponse({
    contentType: 'application/xml',
    body: templates.render(templateName, { urls }),
  });
}

export function createRobotsResponse(publicUrl: string): BinaryResponse {
  return new BinaryResponse({
    contentType: 'text/plain',
    body: templates.render('robots', { publicUrl }),
  });
}

export async function createAssetResponse(
  name: string,
): Promise<BinaryResponse> {
  const { directory, contentType } = requireFound(
    PUBLIC_ASSETS.get(name),
    'asset',
  );
  return new BinaryResponse({
    contentType,
    body: await readFile(new URL(`${directory}/${name}`, ASSET_DIRECTORY)),
    headers: { 'Cache-Control': 'public, max-age=3600' },
  });
}

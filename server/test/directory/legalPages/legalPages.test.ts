import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { getCompletionTime } from '../../../src/lifecycle/deletion/gracePeriod.js';
import { createClient } from '../../support/client.js';
import { getPublicText } from '../../support/publicPages.js';
import { dependencies, server, startTestServer } from '../../support/server.js';

const DAY_MS = 86_400_000;

const clientWithOperator = createClient({
  server: await startTestServer({
    config: {
      ...dependencies.config,
      OPERATOR_NAME: 'Nile & Delta Software',
      OPERATOR_EMAIL: 'privacy@example.com',
    },
  }),
});

describe.each([
  ['/privacy', 'Privacy policy', 'سياسة الخصوصية', '/account-deletion'],
  ['/account-deletion', 'Delete your account', 'حذف حسابك', '/privacy'],
])('%s', (path, englishTitle, arabicTitle, relatedPath) => {
  it.each([
    ['', englishTitle],
    ['?lang=ar', arabicTitle],
    ['?lang=fr', englishTitle],
  ])('with the query %j is titled %s', async (query, expectedTitle) => {
    expect(await getPublicText(path + query)).toContain(
      `<h1>${expectedTitle}</h1>`,
    );
  });

  it('follows Accept-Language', async () => {
    const { text } = await supertest(server)
      .get(path)
      .set('Accept-Language', 'ar-EG');

    expect(text).toContain('<html lang="ar" dir="rtl">');
  });

  it('links to the other page in the same language', async () => {
    expect(await getPublicText(`${path}?lang=ar`)).toContain(
      `href="${relatedPath}?lang=ar"`,
    );
  });

  it('states the grace period that erasure uses', async () => {
    const dayCount = getCompletionTime(new Date(0)).getTime() / DAY_MS;

    expect(await getPublicText(path)).toContain(
      `erased after ${dayCount} days`,
    );
  });

  it("shows the operator's escaped name and email address", async () => {
    const { text } = await clientWithOperator.get(path);

    expect(text).toContain('Nile &amp; Delta Software');
    expect(text).toContain('href="mailto:privacy@example.com"');
  });

  it('names no operator when none is configured', async () => {
    expect(await getPublicText(path)).not.toMatch(/operated by|mailto:/);
  });
});

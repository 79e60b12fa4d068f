import { buildApiPath } from '../../src/services/api/buildApiPath';

const INVOICE_KEY = { organisationId: 'clinic-1', id: 'invoice-1' };
const INVOICE_PATH = '/organisations/clinic-1/invoices/invoice-1/pdf';

it('appends the parameters that are not in the path as a query string', () => {
  expect(
    buildApiPath('downloadInvoicePdf', { ...INVOICE_KEY, locale: 'ar' }),
  ).toBe(`${INVOICE_PATH}?locale=ar`);
});

it('omits an undefined query parameter', () => {
  expect(
    buildApiPath('downloadInvoicePdf', { ...INVOICE_KEY, locale: undefined }),
  ).toBe(INVOICE_PATH);
});

it('percent-encodes a path parameter', () => {
  expect(buildApiPath('downloadMyFile', { id: 'a/b?c' })).toBe(
    '/me/files/a%2Fb%3Fc',
  );
});

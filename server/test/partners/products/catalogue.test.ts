import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { PDF_CONTENT, uploadTestFile } from '../../support/files.js';
import {
  createTestProduct,
  createTestStore,
  postProduct,
} from '../../support/storeRecords.js';

const HIDDEN_STORES = [
  ['is unpublished', { published: false }],
  ['is in another country', { country: 'JO' }],
] as const;

let clinic, store;

beforeEach(async () => {
  clinic = await createTestClinic();
  store = await createTestStore();
});

describe('the catalogue', () => {
  it('shows availability without the stock count', async () => {
    const { id } = await createTestProduct(store, { sku: 'GL-20', stock: 0 });

    const response = await clinic.get(`/partners/${store.id}/products`);

    expect(response.body.items).toEqual([
      {
        id,
        storeId: store.id,
        sku: 'GL-20',
        name: 'Nitrile gloves',
        category: null,
        price: '100.00',
        photoFileId: null,
        isInStock: false,
      },
    ]);
  });

  it("returns only the store's products among the requested ids", async () => {
    const product = await createTestProduct(store);
    await createTestProduct(store);
    const foreignProduct = await createTestProduct(await createTestStore());

    const response = await clinic.get(`/partners/${store.id}/products`, {
      ids: `${product.id},${foreignProduct.id}`,
    });

    expect(response.body.items).toMatchObject([{ id: product.id }]);
  });

  it.each(HIDDEN_STORES)('returns 404 when the store %s', async (_, fields) => {
    const hiddenStore = await createTestStore(fields);

    const response = await clinic.get(`/partners/${hiddenStore.id}/products`);

    expect(response.status).toBe(404);
  });
});

describe('a product photo', () => {
  async function createProductWithPhoto(owner) {
    const file = await uploadTestFile(owner);
    return createTestProduct(owner, { photoFileId: file.id });
  }

  it('is served to a clinic', async () => {
    const { photoFileId } = await createProductWithPhoto(store);

    const response = await clinic.get(`/product-photos/${photoFileId}`);

    expect(response.type).toBe('image/jpeg');
  });

  it.each(HIDDEN_STORES)('returns 404 when the store %s', async (_, fields) => {
    const hiddenStore = await createTestStore(fields);
    const { photoFileId } = await createProductWithPhoto(hiddenStore);

    const response = await clinic.get(`/product-photos/${photoFileId}`);

    expect(response.status).toBe(404);
  });

  it("returns 404 for a store's file that is on no product", async () => {
    const file = await uploadTestFile(store);

    const response = await clinic.get(`/product-photos/${file.id}`);

    expect(response.status).toBe(404);
  });

  it("cannot be another organisation's file", async () => {
    const file = await uploadTestFile(clinic);

    const response = await postProduct(store, { photoFileId: file.id });

    expect(response.body.errors).toMatchObject([{ code: 'file_not_found' }]);
  });

  it('cannot be a document', async () => {
    const file = await uploadTestFile(store, {
      name: 'leaflet.pdf',
      content: PDF_CONTENT,
    });

    const response = await postProduct(store, { photoFileId: file.id });

    expect(response.body.errors).toMatchObject([{ code: 'not_an_image' }]);
  });

  it('is deleted when it is removed from its product', async () => {
    const { id, photoFileId } = await createProductWithPhoto(store);

    await readBody(store.patch(`/products/${id}`, { photoFileId: null }));

    const response = await store.get(`/files/${photoFileId}`);
    expect(response.status).toBe(404);
  });
});

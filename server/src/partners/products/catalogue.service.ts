import type { MemberContext } from '../../context.js';
import type { BinaryResponse } from '../../http/BinaryResponse.js';
import { requireFound } from '../../http/errors.js';
import type { Page } from '../../http/pagination.js';
import { createFileResponse, type FileVariant } from '../../platform/index.js';
import { getPartner } from '../partners/partners.service.js';
import { findReadablePhoto, listProducts } from './products.repository.js';
import type { CatalogueProduct, CatalogueQuery } from './products.schemas.js';

export async function listCatalogue(
  context: MemberContext,
  storeId: string,
  query: CatalogueQuery,
): Promise<Page<CatalogueProduct>> {
  const store = await getPartner(context, storeId);
  const { items, nextCursor } = await listProducts(context.db, store.id, query);
  return {
    items: items.map(({ stock, lowStockThreshold, version, ...product }) => ({
      ...product,
      isInStock: stock > 0,
    })),
    nextCursor,
  };
}

export async function createProductPhotoResponse(
  context: MemberContext,
  fileId: string,
  variant: FileVariant,
): Promise<BinaryResponse> {
  const { photoFileId } = requireFound(
    await findReadablePhoto(context.db, context.organisation, fileId),
    'photo',
  );
  return createFileResponse(context, photoFileId, variant);
}

import { binaryResponseSchema } from '../../http/BinaryResponse.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { photoQuerySchema } from '../../platform/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { getPartner } from '../partners/partners.service.js';
import {
  createProductPhotoResponse,
  listCatalogue,
} from './catalogue.service.js';
import { listProductCategories, listProducts } from './products.repository.js';
import {
  catalogueProductSchema,
  catalogueQuerySchema,
  newProductSchema,
  productCategorySchema,
  productChangesSchema,
  productQuerySchema,
  productSchema,
  restockSchema,
} from './products.schemas.js';
import {
  createProduct,
  deleteProduct,
  getProduct,
  restockProduct,
  updateProduct,
} from './products.service.js';

export const productRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: "List or search a store's own products, by name",
    reads: ['products'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    query: productQuerySchema,
    response: createPageSchema(productSchema),
    handle: ({ db, organisation }, { query }) =>
      listProducts(db, organisation.id, query),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/products',
    operationId: 'createProduct',
    summary: 'Create a product',
    changes: ['products'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    body: newProductSchema,
    response: productSchema,
    status: 201,
    handle: (context, { body }) => createProduct(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/products/{id}',
    operationId: 'getProduct',
    summary: 'Get a product',
    reads: ['products'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    response: productSchema,
    handle: (context, { params }) => getProduct(context, params.id),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/products/{id}',
    operationId: 'updateProduct',
    summary: 'Update a product',
    changes: ['products', 'orders', 'groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    body: productChangesSchema,
    response: productSchema,
    handle: (context, { params, body }) =>
      updateProduct(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/products/{id}/restock',
    operationId: 'restockProduct',
    summary: 'Add received units to the current stock',
    changes: ['products', 'orders', 'groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    body: restockSchema,
    response: productSchema,
    handle: (context, { params, body }) =>
      restockProduct(context, params.id, body.qty),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/products/{id}',
    operationId: 'deleteProduct',
    summary: 'Delete a product; orders keep their lines',
    changes: ['products', 'orders', 'groupBuys'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteProduct(context, params.id),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/partners/{id}/products',
    operationId: 'listCatalogueProducts',
    summary: 'List or search the catalogue of a published store, by name',
    reads: ['orders', 'organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: catalogueQuerySchema,
    response: createPageSchema(catalogueProductSchema),
    handle: (context, { params, query }) =>
      listCatalogue(context, params.id, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/product-categories',
    operationId: 'listProductCategories',
    summary: "List the categories of a store's own products",
    reads: ['products'],
    permission: 'operations.manage',
    organisationTypes: ['store'],
    response: createPageSchema(productCategorySchema),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listProductCategories(db, organisation.id)),
  }),

  defineMemberRoute({
    method: 'get',
    path: '/partners/{id}/product-categories',
    operationId: 'listCatalogueCategories',
    summary: 'List the categories in the catalogue of a published store',
    reads: ['organisations'],
    permission: 'operations.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: createPageSchema(productCategorySchema),
    async handle(context, { params }) {
      const store = await getPartner(context, params.id);
      return buildWholePage(await listProductCategories(context.db, store.id));
    },
  }),

  defineMemberRoute({
    method: 'get',
    path: '/product-photos/{id}',
    operationId: 'downloadProductPhoto',
    summary: 'Download the photo of a product, by its photoFileId',
    reads: [],
    permission: 'operations.manage',
    organisationTypes: ['clinic', 'store'],
    params: idParamsSchema,
    query: photoQuerySchema,
    response: binaryResponseSchema,
    responseType: 'image/jpeg',
    handle: (context, { params, query }) =>
      createProductPhotoResponse(context, params.id, query.variant),
  }),
];

import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { idSchema } from '../shared/schemas.js';
import { problemSchema } from './errors.js';
import { idempotencyHeaderSchema } from './idempotency.js';
import { getSuccessStatus, type Route } from './route.js';
import { RAW_UPLOAD_TYPE, uploadHeaderSchema } from './uploadHeaders.js';

const binarySchema = z.string().meta({ format: 'binary' });

function getShape(schema: z.ZodType | undefined): z.ZodRawShape {
  return schema instanceof z.ZodObject ? schema.shape : {};
}

function describeParameters({
  access,
  method,
  params,
  query,
  isUpload,
}: Route): ZodOpenApiOperationObject['requestParams'] {
  const isIdempotent =
    ['post', 'put', 'patch'].includes(method) &&
    access.kind !== 'public' &&
    !isUpload;
  return {
    path: z.object({
      ...(access.kind === 'member' && { organisationId: idSchema }),
      ...getShape(params),
    }),
    query: z.object(getShape(query)),
    header: z.object({
      ...(isIdempotent && idempotencyHeaderSchema.shape),
      ...(isUpload && uploadHeaderSchema.shape),
    }),
  };
}

function describeRequestBody({
  body,
  isUpload,
}: Route): ZodOpenApiOperationObject['requestBody'] {
  if (isUpload) {
    return {
      required: true,
      content: {
        'multipart/form-data': { schema: z.object({ file: binarySchema }) },
        [RAW_UPLOAD_TYPE]: { schema: binarySchema },
      },
    };
  }
  return (
    body && {
      // A request without a body is read as an empty object.
      required: !body.safeParse({}).success,
      content: { 'application/json': { schema: body } },
    }
  );
}

function describeResponseContent({ response, responseType }: Route) {
  if (responseType) {
    return { [responseType]: { schema: binarySchema } };
  }
  return response && { 'application/json': { schema: response } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    // The app's generator converts these resources to cache tags.
    tags: route.resources,
    security: route.access.kind === 'public' ? [] : [{ bearerToken: [] }],
    'x-access': route.access,
    requestParams: describeParameters(route),
    requestBody: describeRequestBody(route),
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: describeResponseContent(route),
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: describeOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Cuspline API', version: '1' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'Problem details',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    },
  });
}

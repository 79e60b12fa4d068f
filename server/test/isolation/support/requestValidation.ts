import { Ajv2020 } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import { normalizeDigits } from '../../../src/shared/digits.js';

function createAjv(options = {}) {
  const ajv = new Ajv2020({ strict: false, ...options });
  ajvFormats.default(ajv);
  return ajv.addSchema(openApiDocument, 'openapi');
}

const bodyAjv = createAjv();
// A URL holds every parameter as text.
const parameterAjv = createAjv({ coerceTypes: true });

/** `keys` lead from the operation to one of its schemas. */
function buildSchemaReference({ path, method }, keys) {
  const segments = ['paths', path, method, ...keys].map(key =>
    encodeURIComponent(String(key).replaceAll('/', '~1')),
  );
  return `openapi#/${segments.join('/')}`;
}

function hasValidParameters({ operation, params = {}, query = {} }) {
  const valuesByLocation = { path: params, query, header: {} };
  return (operation.parameters ?? []).every((parameter, index) => {
    const value = valuesByLocation[parameter.in][parameter.name];
    if (value === undefined) {
      return !parameter.required;
    }
    return parameterAjv.validate(
      buildSchemaReference(operation, ['parameters', index, 'schema']),
      Array.isArray(value) ? value : String(value),
    );
  });
}

function hasValidBody({ operation, body = {} }) {
  if (!operation.requestBody) {
    return true;
  }
  if (operation.requestBody.content['multipart/form-data']) {
    return body instanceof FormData;
  }
  // The server converts Arabic-Indic digits in an amount to ASCII before it applies the pattern.
  const bodyText = JSON.stringify(body).replace(/[٠-٩]+/g, normalizeDigits);
  return bodyAjv.validate(
    buildSchemaReference(operation, [
      'requestBody',
      'content',
      'application/json',
      'schema',
    ]),
    JSON.parse(bodyText),
  );
}

/** Returns whether the parameters and body of `request` satisfy its operation's schemas in openapi.json. */
export function matchesOpenApiSchemas(request) {
  return hasValidParameters(request) && hasValidBody(request);
}

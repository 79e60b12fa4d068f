// The isolation examples only have to succeed, and many change nothing. These requests do.
import {
  listInputFields,
  replaceValues,
} from '../../isolation/support/inputFields.js';
import { buildExampleRequest } from '../../isolation/support/requests.js';

/** The value that a PATCH or PUT sends for each of these fields that it accepts. */
const EDITED_VALUES = {
  'body.name': 'Edited name',
  'body.displayName': 'Edited name',
  'body.title': 'Edited title',
  'body.procedure': 'Edited procedure',
  'body.reason': 'Edited reason',
  'body.note': 'Edited note',
  'body.bio': 'Edited biography',
  'body.amount': '7',
  'body.minQty': 12,
};

/** Further body fields, by `operationId` or `actor operationId`. */
const EDITED_BODIES = {
  updateMember: { role: 'staff' },
  updateCourseParticipant: { status: 'cancelled' },
  'store changeOrderStatus': { status: 'confirmed' },
};

/** These act on the clinic's dentist, who has appointments and another clinic. */
const MEMBER_OPERATION_IDS = ['updateMember', 'removeMember'];

export function buildEditRequest(operation, tenant, actorName) {
  const { operationId, method } = operation;
  const request = buildExampleRequest(operation, tenant, actorName);
  if (actorName === 'clinic' && MEMBER_OPERATION_IDS.includes(operationId)) {
    request.params.userId = tenant.user.id;
  }
  if (method !== 'patch' && method !== 'put') {
    return request;
  }
  const body = {
    ...request.body,
    ...EDITED_BODIES[operationId],
    ...EDITED_BODIES[`${actorName} ${operationId}`],
  };
  return replaceValues(
    { ...request, body },
    listInputFields(operation).filter(({ name }) => name in EDITED_VALUES),
    ({ name }) => EDITED_VALUES[name],
  );
}

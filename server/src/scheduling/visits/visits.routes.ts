import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { getPatient } from '../../records/index.js';
import { idParamsSchema } from '../../shared/schemas.js';
import { listVisits } from './visits.repository.js';
import {
  visitNoteInputSchema,
  visitNoteSchema,
  visitSchema,
} from './visits.schemas.js';
import { getVisitNote, saveVisitNote } from './visits.service.js';

export const visitRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/patients/{id}/visits',
    operationId: 'listVisits',
    summary: "List a patient's appointments with their notes, latest first",
    reads: ['appointments', 'visitNotes', 'members', 'patients'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(visitSchema),
    async handle(context, { params, query }) {
      const patient = await getPatient(context, params.id);
      return listVisits(context.db, patient.id, query);
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/appointments/{id}/note',
    operationId: 'getVisitNote',
    summary: "Get the dentist's note on a visit",
    reads: ['visitNotes', 'members'],
    permission: 'records.read',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: visitNoteSchema,
    handle: (context, { params }) => getVisitNote(context, params.id),
  }),
  defineMemberRoute({
    method: 'put',
    path: '/appointments/{id}/note',
    operationId: 'saveVisitNote',
    summary: "Save the dentist's note on a visit; empty text removes it",
    changes: ['visitNotes'],
    permission: 'records.write',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: visitNoteInputSchema,
    response: visitNoteSchema,
    handle: (context, { params, body }) =>
      saveVisitNote(context, params.id, body),
  }),
];

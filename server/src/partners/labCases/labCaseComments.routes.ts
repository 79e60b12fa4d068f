import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../shared/schemas.js';
import {
  createComment,
  deleteComment,
  updateComment,
} from './labCaseComments.service.js';
import {
  commentChangesSchema,
  commentInputSchema,
} from './labCaseInputs.schemas.js';
import { commentSchema } from './labCases.schemas.js';

const commentParamsSchema = idParamsSchema.extend({ commentId: idSchema });

export const labCaseCommentRoutes = [
  defineMemberRoute({
    method: 'post',
    path: '/lab-cases/{id}/comments',
    operationId: 'createLabCaseComment',
    summary: 'Comment on a case',
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: idParamsSchema,
    body: commentInputSchema,
    response: commentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createComment(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/lab-cases/{id}/comments/{commentId}',
    operationId: 'updateLabCaseComment',
    summary: "Edit one of the organisation's comments",
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: commentParamsSchema,
    body: commentChangesSchema,
    response: commentSchema,
    handle: (context, { params, body }) =>
      updateComment(context, params.id, params.commentId, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/lab-cases/{id}/comments/{commentId}',
    operationId: 'deleteLabCaseComment',
    summary: "Delete one of the organisation's comments",
    changes: ['labCases'],
    permission: 'records.write',
    organisationTypes: ['clinic', 'lab', 'imaging'],
    params: commentParamsSchema,
    handle: (context, { params }) =>
      deleteComment(context, params.id, params.commentId),
  }),
];

import { z } from 'zod';
import { requireFound } from '../../http/errors.js';
import { buildWholePage, createPageSchema } from '../../http/pagination.js';
import { defineMemberRoute } from '../../http/route.js';
import { idParamsSchema } from '../../shared/schemas.js';
import {
  findExpense,
  listExpenses,
  listRecentCategories,
} from './expenses.repository.js';
import {
  expenseChangesSchema,
  expenseQuerySchema,
  expenseSchema,
  newExpenseSchema,
} from './expenses.schemas.js';
import {
  createExpense,
  deleteExpense,
  updateExpense,
} from './expenses.service.js';

export const expenseRoutes = [
  defineMemberRoute({
    method: 'get',
    path: '/expenses',
    operationId: 'listExpenses',
    summary: 'List expenses, latest first',
    reads: ['expenses', 'organisations', 'members'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    query: expenseQuerySchema,
    response: createPageSchema(expenseSchema),
    handle: ({ db, organisation }, { query }) =>
      listExpenses(db, organisation.id, query),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/expense-categories',
    operationId: 'listExpenseCategories',
    summary: 'List the categories of recent expenses, most used first',
    reads: ['expenses'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    response: createPageSchema(z.string()),
    handle: async ({ db, organisation }) =>
      buildWholePage(await listRecentCategories(db, organisation.id)),
  }),
  defineMemberRoute({
    method: 'post',
    path: '/expenses',
    operationId: 'createExpense',
    summary: 'Record an expense',
    changes: ['expenses'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    body: newExpenseSchema,
    response: expenseSchema,
    status: 201,
    handle: (context, { body }) => createExpense(context, body),
  }),
  defineMemberRoute({
    method: 'get',
    path: '/expenses/{id}',
    operationId: 'getExpense',
    summary: 'Get an expense',
    reads: ['expenses', 'organisations', 'members'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    response: expenseSchema,
    handle: async ({ db, organisation }, { params }) =>
      requireFound(
        await findExpense(db, organisation.id, params.id),
        'expense',
      ),
  }),
  defineMemberRoute({
    method: 'patch',
    path: '/expenses/{id}',
    operationId: 'updateExpense',
    summary: 'Change an expense',
    changes: ['expenses'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    body: expenseChangesSchema,
    response: expenseSchema,
    handle: (context, { params, body }) =>
      updateExpense(context, params.id, body),
  }),
  defineMemberRoute({
    method: 'delete',
    path: '/expenses/{id}',
    operationId: 'deleteExpense',
    summary: 'Delete an expense',
    changes: ['expenses'],
    permission: 'money.manage',
    organisationTypes: ['clinic'],
    params: idParamsSchema,
    handle: (context, { params }) => deleteExpense(context, params.id),
  }),
];

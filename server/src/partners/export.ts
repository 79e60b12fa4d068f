// A record with two parties is exported to each with the columns that the app shows that party.
import { raw } from 'sql-template-tag';
import type { OrganisationSettings } from '../accounts/index.js';
import {
  buildOrganisationName,
  buildUserName,
  CLINIC_COLUMN,
  RECORD_ID_COLUMN,
} from '../db/exportColumns.js';
import { sql, type Sql } from '../db/query.js';
import type { ExportPart, ExportTables } from '../domain.js';
import {
  buildCaseColumns,
  CASE_TABLES,
  getPartyColumns,
} from './labCases/labCaseViews.repository.js';
import { buildAccountExportTables } from './partnerAccounts/accountLifecycle.js';

const STORE_COLUMN = sql`${buildOrganisationName(sql`store_id`)} AS store`;

const CUSTOMER_COLUMN = sql`(SELECT name FROM customers WHERE customers.id = customer_id) AS customer`;

function buildOwnCaseCondition(viewer: OrganisationSettings): Sql {
  return sql`${getPartyColumns(viewer).viewerColumn} = ${viewer.id}`;
}

function buildCaseTables(
  viewer: OrganisationSettings,
  now: Date,
): ExportTables {
  const isOwnCase = buildOwnCaseCondition(viewer);
  return {
    lab_cases: sql`
      SELECT ${buildCaseColumns(viewer, now)} FROM ${CASE_TABLES}
      WHERE ${isOwnCase} ORDER BY lab_cases.created_at, lab_cases.id`,
    lab_case_events: sql`
      SELECT case_id, number AS case_number, type, ${buildUserName(sql`actor_user_id`)} AS actor, events.created_at
      FROM lab_cases JOIN lab_case_events events ON case_id = lab_cases.id
      WHERE ${isOwnCase} ORDER BY sequence_number`,
    lab_case_comments: sql`
      SELECT comments.id, case_id, number AS case_number, ${buildUserName(sql`author_user_id`)} AS author,
        ${buildOrganisationName(sql`author_org_id`)} AS organisation, text, comments.created_at, edited_at
      FROM lab_cases JOIN lab_case_comments comments ON case_id = lab_cases.id
      WHERE ${isOwnCase} ORDER BY sequence_number`,
    lab_case_files: sql`
      SELECT case_id, number AS case_number, purpose, comment_id, file_id
      FROM lab_cases JOIN lab_case_files ON case_id = lab_cases.id
      WHERE ${isOwnCase} ORDER BY sequence_number`,
  };
}

function buildPriceRequestTables({ id }: OrganisationSettings): ExportTables {
  return {
    price_requests: sql`
      SELECT requests.id, ${CLINIC_COLUMN}, ${buildOrganisationName(sql`to_org_id`)} AS partner, description,
        status, outcome, currency, quote_price, lead_days, quote_note, requests.created_at
      FROM price_requests requests JOIN price_comparisons ON price_comparisons.id = comparison_id
      WHERE from_clinic_id = ${id} OR to_org_id = ${id} ORDER BY requests.created_at, requests.id`,
  };
}

function buildOrderTables({ id }: OrganisationSettings): ExportTables {
  const isOwnOrder = sql`(orders.clinic_id = ${id} OR orders.store_id = ${id})`;
  return {
    orders: sql`
      SELECT id, number, ${STORE_COLUMN}, ${CLINIC_COLUMN}, ${CUSTOMER_COLUMN}, group_buy_id, price_request_id,
        status, currency, total, note,
        created_at, confirmed_at, shipped_at, delivered_at, cancelled_at, cancelled_by, cancellation_reason
      FROM orders WHERE ${isOwnOrder} ORDER BY created_at, id`,
    order_lines: sql`
      SELECT order_id, number AS order_number, product_id, sku, name, qty, unit_price
      FROM orders JOIN order_lines ON order_id = id
      WHERE ${isOwnOrder} ORDER BY created_at, id, line_index`,
    group_buys: sql`
      SELECT id, ${STORE_COLUMN}, product_id, product_name, currency, unit_price, min_qty, deadline,
        status, created_at, ended_at
      FROM group_buys
      WHERE store_id = ${id} OR id = ANY(ARRAY(SELECT group_buy_id FROM group_buy_joins WHERE clinic_id = ${id}))
      ORDER BY created_at, id`,
    group_buy_joins: sql`
      SELECT joins.id, group_buy_id, product_name, ${CLINIC_COLUMN}, qty, joined_at
      FROM group_buy_joins joins JOIN group_buys ON group_buys.id = group_buy_id
      WHERE clinic_id = ${id} OR store_id = ${id} ORDER BY joined_at, joins.id`,
  };
}

function buildProductTables({ id }: OrganisationSettings): ExportTables {
  return {
    products: sql`
      SELECT id AS ${raw(RECORD_ID_COLUMN)}, sku, name, category, price, stock, low_stock_threshold, photo_file_id
      FROM products WHERE store_id = ${id} ORDER BY search_text, id`,
  };
}

function buildCustomerTables({ id }: OrganisationSettings): ExportTables {
  return {
    customers: sql`SELECT id, name, phone, created_at FROM customers WHERE provider_org_id = ${id} ORDER BY search_text`,
  };
}

function buildCasePriceTables({ id }: OrganisationSettings): ExportTables {
  return {
    case_prices: sql`
      SELECT id, ${CLINIC_COLUMN}, ${CUSTOMER_COLUMN}, work_type, material, study_type, unit, price
      FROM case_prices WHERE provider_org_id = ${id} ORDER BY work_type, study_type, material, id`,
  };
}

function buildTables(viewer: OrganisationSettings, now: Date): ExportTables {
  switch (viewer.type) {
    case 'clinic':
      return {
        ...buildCaseTables(viewer, now),
        ...buildPriceRequestTables(viewer),
        ...buildAccountExportTables(viewer),
        ...buildOrderTables(viewer),
      };
    case 'lab':
    case 'imaging':
      return {
        ...buildCustomerTables(viewer),
        ...buildCasePriceTables(viewer),
        ...buildCaseTables(viewer, now),
        ...buildPriceRequestTables(viewer),
        ...buildAccountExportTables(viewer),
      };
    case 'store':
      return {
        ...buildCustomerTables(viewer),
        ...buildProductTables(viewer),
        ...buildOrderTables(viewer),
        ...buildPriceRequestTables(viewer),
        ...buildAccountExportTables(viewer),
      };
    case 'academy':
      return {};
  }
}

export function buildOrganisationExport(
  viewer: OrganisationSettings,
  now: Date,
): ExportPart {
  return {
    tables: buildTables(viewer, now),
    fileIds: sql`
      SELECT photo_file_id FROM products WHERE store_id = ${viewer.id}
      UNION ALL
      SELECT file_id FROM lab_cases JOIN lab_case_files ON case_id = lab_cases.id WHERE ${buildOwnCaseCondition(viewer)}`,
  };
}

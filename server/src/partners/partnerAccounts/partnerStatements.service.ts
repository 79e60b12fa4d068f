import Big from 'big.js';
import { getOrganisation } from '../../accounts/index.js';
import type { Context, MemberContext } from '../../context.js';
import { BinaryResponse } from '../../http/BinaryResponse.js';
import { createPdfFormat, createPdfResponse } from '../../platform/index.js';
import { sumAmounts } from '../../shared/money.js';
import type { Locale } from '../../shared/schemas.js';
import { getLocalDate } from '../../shared/time.js';
import { getAccountParty } from './partnerAccountRules.js';
import type { AccountSettings } from './partnerAccounts.schemas.js';
import { getAccountSettings } from './partnerAccounts.service.js';
import { buildPartnerStatementPdfContent } from './partnerStatementPdf.js';
import {
  getOpeningBalance,
  listMonthEntries,
  listUnpricedCases,
} from './partnerStatements.repository.js';
import type {
  PartnerStatement,
  PartnerStatementEntry,
} from './partnerStatements.schemas.js';

function sumEntryAmounts(entries: PartnerStatementEntry[]): Big {
  return sumAmounts(entries.map(entry => entry.amount));
}

export async function getPartnerStatement(
  { db, now }: Context,
  account: AccountSettings,
  month = getLocalDate(now, account.timeZone).slice(0, 7),
): Promise<PartnerStatement> {
  const { currency, fractionDigits } = account;
  const [openingBalance, entries, unpricedCases] = await Promise.all([
    getOpeningBalance(db, account, month),
    listMonthEntries(db, account.id, month),
    listUnpricedCases(db, account.id),
  ]);
  const charges = entries.filter(({ amount }) => new Big(amount).gt(0));
  const credits = entries.filter(
    ({ type, amount }) => type !== 'payment' && new Big(amount).lt(0),
  );
  const payments = entries.filter(({ type }) => type === 'payment');
  return {
    month,
    currency,
    fractionDigits,
    openingBalance,
    chargeTotal: sumEntryAmounts(charges).toFixed(fractionDigits),
    creditTotal: sumEntryAmounts(credits).abs().toFixed(fractionDigits),
    paymentTotal: sumEntryAmounts(payments).abs().toFixed(fractionDigits),
    closingBalance: sumEntryAmounts(entries)
      .plus(openingBalance)
      .toFixed(fractionDigits),
    entries,
    unpricedCases,
  };
}

/** The provider issues the statement, whichever party downloads it. A clinic does so for one that has not joined. */
export async function createPartnerStatementPdfResponse(
  context: MemberContext,
  partnerId: string,
  { month, locale }: { month?: string; locale: Locale },
): Promise<BinaryResponse> {
  const { organisation: viewer } = context;
  const account = await getAccountSettings(context, partnerId);
  const statement = await getPartnerStatement(context, account, month);
  const isExternalProvider = account.partnerType === 'external_provider';
  const isViewerIssuer =
    getAccountParty(viewer) === 'provider' || isExternalProvider;
  const content = buildPartnerStatementPdfContent({
    issuer: await getOrganisation(
      context,
      isViewerIssuer ? viewer.id : partnerId,
    ),
    otherParty: isExternalProvider ? 'provider' : 'clinic',
    otherPartyName: isViewerIssuer ? account.partnerName : viewer.name,
    locale,
    format: createPdfFormat(account, locale),
    statement,
  });
  return createPdfResponse(
    context,
    `statement-${statement.month}.pdf`,
    content,
  );
}

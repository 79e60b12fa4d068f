import Big from 'big.js';
import { lockOrganisation } from '../../accounts/index.js';
import type { MemberContext } from '../../context.js';
import { assertCurrentVersion } from '../../http/versions.js';
import {
  assertCommissionDentist,
  notifyCommissionDentist,
} from './commissionDentists.service.js';
import {
  listDentistTerms,
  replaceTerms,
} from './commissionTerms.repository.js';
import type {
  CommissionTerms,
  NewCommissionTerms,
} from './commissionTerms.schemas.js';

/** The terms apply from `startMonth` on, and earlier months keep theirs. `version` is that of the latest terms, or 0 without any. */
export async function setCommissionTerms(
  context: MemberContext,
  dentistUserId: string,
  { version: seenVersion, ...input }: NewCommissionTerms,
): Promise<CommissionTerms> {
  const { db, organisation } = context;
  await lockOrganisation(context);
  await assertCommissionDentist(context, dentistUserId);
  const [latestTerms] = await listDentistTerms(
    db,
    organisation.id,
    dentistUserId,
  );
  const version = latestTerms?.version ?? 0;
  assertCurrentVersion({ version }, seenVersion);
  const terms = {
    ...input,
    percent: new Big(input.percent).toFixed(),
    version: version + 1,
  };
  await replaceTerms(db, organisation.id, dentistUserId, terms);
  await notifyCommissionDentist(context, dentistUserId, {
    code: 'commission_terms_set',
    params: { percent: terms.percent, startMonth: terms.startMonth },
  });
  return terms;
}

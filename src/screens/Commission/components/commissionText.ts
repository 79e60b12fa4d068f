import type { CommissionTerms } from '../../../services/api/generated';
import { i18n } from '../../../utils/language/i18n';
import { isolateLtr } from '../../../utils/text';

/** Who reads the figures. Also the key of the messages that differ between the two. */
export type CommissionViewer = 'owner' | 'dentist';

export function formatPercent(percent: string): string {
  return isolateLtr(`${percent}%`);
}

/** Example: `40% of income less lab costs`. */
export function formatTerms(terms: CommissionTerms | null): string {
  return terms
    ? i18n.t(`commission.deductions.${terms.labCostDeduction}.summary`, {
        percent: formatPercent(terms.percent),
      })
    : i18n.t('commission.noTerms');
}

export function deductsLabCosts(terms: CommissionTerms | null): boolean {
  return terms !== null && terms.labCostDeduction !== 'none';
}

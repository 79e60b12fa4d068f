import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, ListCard, ListRow } from '../../../components/common';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { LabCaseTotal } from '../../../services/api/generated';
import {
  formatAmount,
  formatMoney,
  getCurrencySymbol,
} from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

interface PartnerTotalsProps {
  month: string;
  totals: LabCaseTotal[];
}

export function PartnerTotals({ month, totals }: PartnerTotalsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { currency } = organisation;
  const hasOneCurrency = totals.every(row => row.currency === currency);
  const grandTotal = totals.reduce(
    (sum, row) => sum.plus(row.total),
    new Big(0),
  );
  const caseCount = totals.reduce((sum, row) => sum + row.caseCount, 0);
  return (
    <>
      {hasOneCurrency && (
        <Card>
          <FigureRow
            figures={[
              {
                label: t('cases.totals.total', {
                  currency: getCurrencySymbol(currency),
                }),
                value: formatAmount(grandTotal, organisation),
                color: 'primary',
              },
              { label: t('cases.totals.delivered'), value: String(caseCount) },
            ]}
          />
        </Card>
      )}
      <ListCard>
        {totals.map(row => (
          <ListRow
            key={[row.partnerId, row.partnerName, row.currency].join()}
            title={formatPartnerName(row.partnerName)}
            subtitle={joinDetails(
              t('cases.totals.caseCount', { count: row.caseCount }),
              row.unpricedCount > 0 &&
                t('cases.totals.unpriced', {
                  unpricedCount: row.unpricedCount,
                }),
            )}
            value={formatMoney(row.total, row)}
            hasChevron
            onPress={() =>
              navigation.navigate('DeliveredCases', {
                month,
                partnerId: row.partnerId,
                partnerName: row.partnerName,
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

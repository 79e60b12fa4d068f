import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionTitle } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { InvoiceDetail } from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { formatInstantDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { WriteOffSheet } from './WriteOffSheet';

export function WriteOffList({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const [selectedWriteOff, selectWriteOff] = useSelectedItem(
    invoice.writeOffs,
    'id',
  );
  const canCorrect = invoice.allowedActions.includes('correctWriteOff');
  return (
    <>
      <SectionTitle title={t('money.writeOff.list')} />
      <ListCard>
        {invoice.writeOffs.map(writeOff => (
          <ListRow
            key={writeOff.id}
            icon="remove-circle-outline"
            title={writeOff.reason || t('money.writeOff.total')}
            subtitle={joinDetails(
              formatInstantDate(writeOff.writtenOffAt, organisation.timeZone),
              writeOff.refundId && t('money.writeOff.withRefund'),
            )}
            value={formatMoney(writeOff.amount, organisation)}
            hasChevron={canCorrect && !writeOff.refundId}
            onPress={
              canCorrect && !writeOff.refundId
                ? () => selectWriteOff(writeOff)
                : undefined
            }
          />
        ))}
      </ListCard>
      {selectedWriteOff && (
        <WriteOffSheet
          invoice={invoice}
          writeOff={selectedWriteOff}
          onClose={() => selectWriteOff(undefined)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DenseRow, ListCard, SectionTitle } from '../../../components/common';
import { formatOverdue } from '../../../components/Invoice/invoiceText';
import type {
  PatientClinic,
  PatientInstalment,
} from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { formatAmount } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

const COLLAPSED_ROW_COUNT = 3;

interface MyInstalmentsProps {
  instalments: PatientInstalment[];
  clinic: PatientClinic;
}

export function MyInstalments({ instalments, clinic }: MyInstalmentsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownInstalments = isExpanded
    ? instalments
    : instalments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionTitle
        title={t('money.sections.instalments')}
        action={
          instalments.length > COLLAPSED_ROW_COUNT && {
            label: isExpanded ? t('common.showLess') : t('common.showMore'),
            onPress: () => setIsExpanded(!isExpanded),
          }
        }
      />
      <ListCard>
        {shownInstalments.map(
          ({ invoiceNumber, number, instalmentCount, dueDate, amountDue }) => (
            <DenseRow
              key={`${invoiceNumber}:${number}`}
              icon="calendar-outline"
              title={formatDate(dueDate)}
              subtitle={joinDetails(
                t('instalments.position', { number, instalmentCount }),
                t('money.invoiceNumber', { number: invoiceNumber }),
              )}
              value={formatAmount(amountDue, clinic)}
              caption={formatOverdue(dueDate, clinic.timeZone)}
              captionColor="danger"
            />
          ),
        )}
      </ListCard>
    </>
  );
}

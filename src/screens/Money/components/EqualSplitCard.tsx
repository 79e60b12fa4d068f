import Big from 'big.js';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CheckboxField,
  Columns,
  DateTimeField,
  IntegerField,
  TitledCard,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { splitIntoInstalments, type Schedule } from './instalmentSchedule';

const MAX_PART_COUNT = 48;

interface EqualSplitCardProps {
  total: Big.BigSource;
  paidTotal: string;
  initialSchedule: Schedule;
  /** Called with a new schedule after each valid change to the fields. */
  onSplit(schedule: Schedule): void;
}

export function EqualSplitCard({
  total,
  paidTotal,
  initialSchedule,
  onSplit,
}: EqualSplitCardProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const today = getToday(organisation.timeZone);
  const amountDue = new Big(total).minus(paidTotal);
  const isPartlyPaid = new Big(paidTotal).gt(0) && amountDue.gt(0);
  const { control, getValues, subscribe } = useForm({
    mode: 'onChange',
    defaultValues: {
      partCount: String(initialSchedule.length),
      firstDueDate: initialSchedule[0]?.dueDate ?? today,
      hasDownPayment: false,
    },
  });

  const splitTotal = useEffectEvent(() => {
    const { firstDueDate, hasDownPayment } = getValues();
    const partCount = Number(getValues('partCount'));
    if (
      !Number.isInteger(partCount) ||
      partCount < 1 ||
      partCount > MAX_PART_COUNT
    ) {
      return;
    }
    if (hasDownPayment && isPartlyPaid) {
      onSplit([
        {
          dueDate: firstDueDate < today ? firstDueDate : today,
          amount: paidTotal,
        },
        ...splitIntoInstalments(
          { total: amountDue, partCount, firstDueDate },
          organisation,
        ),
      ]);
    } else {
      onSplit(
        splitIntoInstalments({ total, partCount, firstDueDate }, organisation),
      );
    }
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: () => splitTotal() }),
    [subscribe],
  );

  return (
    <TitledCard title={t('instalments.equalParts')}>
      <Columns>
        <IntegerField
          control={control}
          name="partCount"
          label={t('instalments.partCount')}
          min={1}
          max={MAX_PART_COUNT}
        />
        <DateTimeField
          control={control}
          name="firstDueDate"
          mode="date"
          label={t('instalments.firstDueDate')}
          isRequired
        />
      </Columns>
      {isPartlyPaid && (
        <CheckboxField
          control={control}
          name="hasDownPayment"
          label={t('instalments.splitRemainder')}
          hint={t('instalments.splitRemainderHint', {
            amount: formatMoney(paidTotal, organisation),
          })}
        />
      )}
    </TitledCard>
  );
}

import Big from 'big.js';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  Button,
  Card,
  Columns,
  ConflictNote,
  DateTimeField,
  Divider,
  IconButton,
  InfoRow,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { spacing } from '../../../styles';
import { addToDate, formatDate, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { EqualSplitCard } from './EqualSplitCard';
import { sumSchedule, type Schedule } from './instalmentSchedule';

const MAX_INSTALMENT_COUNT =
  inputLimits.replaceInstalments.instalments.maxItems;

interface InstalmentFieldsProps {
  total: Big.BigSource;
  paidTotal: string;
}

/** Generates and edits instalments. It needs a FormProvider whose values include `schedule`. */
export function InstalmentFields({ total, paidTotal }: InstalmentFieldsProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control } = useFormContext<{ schedule: Schedule }>();
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'schedule',
  });
  const schedule = useWatch({ control, name: 'schedule' });
  const remainder = new Big(total).minus(sumSchedule(schedule, organisation));

  function addInstalment() {
    const lastDueDate =
      schedule.at(-1)?.dueDate ?? getToday(organisation.timeZone);
    append({
      dueDate: addToDate(lastDueDate, 1, 'months'),
      amount: remainder.gt(0)
        ? remainder.toFixed(organisation.fractionDigits)
        : '',
    });
  }

  return (
    <>
      <EqualSplitCard
        total={total}
        paidTotal={paidTotal}
        initialSchedule={schedule}
        onSplit={replace}
      />
      <Card>
        <ConflictNote
          name="schedule"
          formatValue={(instalments: Schedule) =>
            instalments
              .map(({ dueDate, amount }) =>
                joinDetails(
                  formatDate(dueDate),
                  formatMoney(amount, organisation),
                ),
              )
              .join('\n')
          }
        />
        {fields.map(({ id }, index) => (
          <View key={id} style={styles.row}>
            <Columns>
              <AmountField
                control={control}
                name={`schedule.${index}.amount`}
                label={t('instalments.numbered', { number: index + 1 })}
                currencyFormat={organisation}
                isNarrow
                isRequired
              />

              <DateTimeField
                control={control}
                name={`schedule.${index}.dueDate`}
                mode="date"
                label={t('instalments.dueDate')}
                isRequired
              />
            </Columns>
            <View style={styles.removeButton}>
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('instalments.removeNumbered', { number: index + 1 })}
                isDisabled={fields.length === 1}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        ))}
        {fields.length < MAX_INSTALMENT_COUNT && (
          <Button
            variant="text"
            icon="add"
            label={t('instalments.add')}
            onPress={addInstalment}
          />
        )}
        <Divider />
        <InfoRow
          label={t('instalments.invoiceTotal')}
          value={formatMoney(total, organisation)}
        />
        {!remainder.eq(0) && (
          <InfoRow
            label={
              remainder.gt(0)
                ? t('instalments.underTotal')
                : t('instalments.overTotal')
            }
            value={formatMoney(remainder.abs(), organisation)}
            valueColor="danger"
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  // On the line of the labels, so that both fields fit a narrow phone.
  removeButton: { position: 'absolute', top: 0, end: -spacing.sm },
});

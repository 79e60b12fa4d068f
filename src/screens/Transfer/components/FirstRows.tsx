import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  SectionTitle,
  StatusBadge,
} from '../../../components/common';
import { formatAge } from '../../../components/Patient/formatAge';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { ImportPreviewRow } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import { formatMoney, type CurrencyFormat } from '../../../utils/money';
import { formatPhoneNumber } from '../../../utils/phone';
import { joinDetails } from '../../../utils/text';
import { formatCell } from './formatCell';
import { formatCount } from './formatCount';
import type { Field } from './mapping';

function labelValue(field: Field, value: string): string {
  return `${i18n.t(`imports.fields.${field}`)}: ${value}`;
}

function describeAllergies(allergies: string[]): string {
  return allergies.length > 0
    ? labelValue('allergies', joinDetails(...allergies))
    : i18n.t('imports.noAllergies');
}

function describeValues(
  values: ImportPreviewRow['values'],
  currencyFormat: CurrencyFormat,
): string {
  if ('sku' in values) {
    return joinDetails(
      formatCell(values.sku),
      formatMoney(values.price, currencyFormat),
      labelValue('stock', formatCount(values.stock)),
      values.category,
    );
  }
  const { phone, birthDate, fileNumber, allergies, balance, archived } = values;
  const { sex, address, nationalId, note, conditions, medications } = values;
  const lines = [
    joinDetails(
      phone && formatPhoneNumber(phone),
      birthDate ? formatDate(birthDate) : formatAge(values),
      sex && i18n.t(`patients.sexes.${sex}`),
    ),
    joinDetails(
      fileNumber && labelValue('fileNumber', formatCell(fileNumber)),
      archived && i18n.t('imports.fields.archived'),
    ),
    nationalId && labelValue('nationalId', formatCell(nationalId)),
    address,
    note && labelValue('note', note),
    allergies && describeAllergies(allergies),
    conditions?.length && labelValue('conditions', joinDetails(...conditions)),
    medications?.length &&
      labelValue('medications', joinDetails(...medications)),
    balance && labelValue('balance', formatMoney(balance, currencyFormat)),
  ];
  return lines.filter(Boolean).join('\n');
}

export function FirstRows({ rows }: { rows: ImportPreviewRow[] }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('imports.firstRows')} />
      <ListCard>
        {rows.map(({ rowNumber, isNew, values }) => (
          <ListRow
            key={rowNumber}
            title={values.name}
            subtitle={describeValues(values, organisation)}
            trailing={
              <StatusBadge
                label={t(
                  isNew ? 'imports.counts.new' : 'imports.counts.existing',
                )}
                tone={isNew ? 'success' : 'neutral'}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

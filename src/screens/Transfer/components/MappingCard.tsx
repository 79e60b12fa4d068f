import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ListCard,
  SectionTitle,
} from '../../../components/common';
import type {
  ImportKind,
  ImportLayout,
  ImportOptions,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatCell } from './formatCell';
import { assignColumn, FIELDS, UNCOMMON_FIELDS, type Field } from './mapping';
import { OptionRow } from './OptionRow';

const NO_COLUMN = 'none';

interface MappingCardProps {
  kind: ImportKind;
  layout: ImportLayout;
  onChange(changes: ImportOptions): unknown;
}

export function MappingCard({ kind, layout, onChange }: MappingCardProps) {
  const { t } = useTranslation();
  const { columns, mapping, balanceColumnIndex } = layout;
  const uncommonFields = useDisclosure();
  const fields = FIELDS[kind].filter(
    field =>
      uncommonFields.isOpen ||
      field in mapping ||
      !UNCOMMON_FIELDS.includes(field),
  );
  const options = [
    { value: NO_COLUMN, label: t('imports.notImported') },
    ...columns.map(({ name, example }, index) => ({
      value: String(index),
      label: name,
      description: formatCell(example),
    })),
  ];
  const canOfferBalance =
    balanceColumnIndex !== undefined &&
    mapping.balance === undefined &&
    !Object.values(mapping).includes(balanceColumnIndex);

  function selectColumn(field: Field, columnIndex: number | undefined) {
    return onChange({ mapping: assignColumn(mapping, field, columnIndex) });
  }

  return (
    <>
      <SectionTitle title={t('imports.columns')} />
      {canOfferBalance && (
        <Banner
          tone="info"
          message={t('imports.balanceOffer', {
            column: columns[balanceColumnIndex]?.name,
          })}
          action={{
            label: t('imports.useColumn'),
            onPress: () => selectColumn('balance', balanceColumnIndex),
          }}
        />
      )}
      <ListCard>
        {fields.map(field => (
          <OptionRow
            key={field}
            title={t(`imports.fields.${field}`)}
            options={options}
            value={String(mapping[field] ?? NO_COLUMN)}
            isMuted={mapping[field] === undefined}
            onChange={value =>
              selectColumn(
                field,
                value === NO_COLUMN ? undefined : Number(value),
              )
            }
          />
        ))}
        {fields.length < FIELDS[kind].length && (
          <Button
            label={t('imports.moreFields')}
            variant="text"
            onPress={uncommonFields.open}
          />
        )}
      </ListCard>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common';
import type {
  ImportOptions,
  ImportPreview,
} from '../../../services/api/generated';

interface MissingFieldsProps {
  preview: ImportPreview;
  onChange(changes: ImportOptions): unknown;
}

/** Names the fields without a column, and offers to generate missing SKUs. */
export function MissingFields({
  preview: { layout, newCount },
  onChange,
}: MissingFieldsProps) {
  const { t } = useTranslation();
  const { missingFields = [], generatesSkus } = layout;
  if (missingFields.length === 0) {
    return null;
  }
  const fields = missingFields
    .map(field => t(`imports.fields.${field}`))
    .join(t('patients.listSeparator'));
  const isStockZero = missingFields.includes('stock') && newCount > 0;
  return (
    <>
      <Banner
        tone={isStockZero ? 'warning' : 'neutral'}
        message={t('imports.missingFields', { fields })}
        detail={t(
          isStockZero ? 'imports.missingStock' : 'imports.missingFieldsHint',
        )}
      />
      {missingFields.includes('sku') && !generatesSkus && (
        <Banner
          tone="info"
          message={t('imports.skuOffer')}
          action={{
            label: t('imports.generateSkus'),
            onPress: () => onChange({ generatesSkus: true }),
          }}
        />
      )}
    </>
  );
}

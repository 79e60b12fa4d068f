import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  FieldFrame,
  PickerBox,
  type FieldProps,
} from '../../../components/common';
import { ProductSearch } from '../../../components/Product/ProductSearch';
import type { Product } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

/** The form value is one of the store's products, or null. A product is required. */
export function ProductField<Values extends FieldValues>({
  control,
  name,
  label,
}: Pick<FieldProps<Values>, 'control' | 'name' | 'label'>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t('common.fieldErrors.required') },
  });
  const selectedProduct: Product | null = field.value;

  function selectProduct(product: Product) {
    sheet.close();
    field.onChange(product);
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      errorMessage={fieldState.error?.message}
    >
      <PickerBox
        label={label}
        text={selectedProduct?.name}
        hasError={fieldState.invalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={label} hasList onClose={sheet.close}>
          <ProductSearch onSelect={selectProduct} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

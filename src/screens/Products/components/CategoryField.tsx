import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextField } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useListProductCategoriesQuery } from '../../../services/api/generated';
import { inputLimits } from '../../../services/api/generatedConstraints';
import { matchesSearch } from '../../../utils/text';
import { useProductForm } from './useProductForm';

/** Suggests the store's categories, so that one is not split by spelling. */
export function CategoryField({
  form: { control, setValue },
}: {
  form: ReturnType<typeof useProductForm>;
}) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const { currentData } = useListProductCategoriesQuery({
    organisationId: useOrganisation().id,
  });
  const suggestions =
    currentData?.items.filter(({ name }) => matchesSearch(name, category)) ??
    [];
  return (
    <>
      <TextField
        control={control}
        name="category"
        label={t('products.optionalCategory')}
        maxLength={inputLimits.createProduct.category.maxLength}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          isScrollable
          options={suggestions.map(({ name }) => ({
            value: name,
            label: name,
          }))}
          value={category}
          onChange={name => setValue('category', name, { shouldDirty: true })}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useListPriceListItemsQuery,
  type PriceListItem,
} from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { matchesSearch } from '../../utils/text';
import {
  BottomSheet,
  Button,
  FieldFrame,
  IconButton,
  InputBox,
  useField,
  type FieldProps,
} from '../common';
import { PriceList } from './PriceList';
import { PriceListRow } from './PriceListRow';

const MAX_SUGGESTION_COUNT = 3;

interface ProcedureFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  /** Called after a price list item has filled this field, so that the form can take its price. */
  onPick?(item: PriceListItem): void;
}

/** Free text, with suggestions from the clinic's price list and a button that opens all of it. */
export function ProcedureField<Values extends FieldValues>({
  onPick,
  ...props
}: ProcedureFieldProps<Values>) {
  const { t } = useTranslation();
  const field = useField(props);
  const sheet = useDisclosure();
  const [typedText, setTypedText] = useState('');
  const { currentData: priceList } = useListPriceListItemsQuery({
    organisationId: useOrganisation().id,
  });
  const suggestions =
    priceList && typedText
      ? priceList.items
          .filter(item => matchesSearch(item.procedure, typedText))
          .slice(0, MAX_SUGGESTION_COUNT)
      : [];

  function changeText(text: string) {
    setTypedText(text.trim());
    field.setValue(text);
  }

  function pickItem(item: PriceListItem) {
    sheet.close();
    setTypedText('');
    field.setValue(item.procedure);
    onPick?.(item);
  }

  return (
    <FieldFrame {...field.frameProps}>
      <InputBox
        {...field.inputProps}
        value={field.value}
        trailing={
          // The icon leaves more room for the text.
          field.value ? (
            <IconButton
              icon="pricetags-outline"
              label={t('plans.priceList.title')}
              onPress={sheet.open}
            />
          ) : (
            <Button
              variant="text"
              label={t('plans.priceList.title')}
              onPress={sheet.open}
            />
          )
        }
        onChangeText={changeText}
      />
      {suggestions.map(item => (
        <PriceListRow key={item.id} item={item} onPress={pickItem} />
      ))}
      {sheet.isOpen && (
        <BottomSheet
          title={t('plans.priceList.title')}
          hasList
          onClose={sheet.close}
        >
          <PriceList
            emptyMessage={t('plans.priceList.emptyPicker')}
            onPressItem={pickItem}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

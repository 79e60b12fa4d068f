import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  CheckboxRow,
  FieldFrame,
  IconButton,
  ListRow,
  SegmentedControl,
  Toolbar,
  type FieldProps,
} from '../../../components/common';
import { ORGANISATION_ICONS } from '../../../components/Organisation/organisationTypes';
import { PartnerList } from '../../../components/Partner/PartnerList';
import type { Partner } from '../../../services/api/generated';
import {
  enumValues,
  inputLimits,
} from '../../../services/api/generatedConstraints';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

const MAX_PARTNER_COUNT = inputLimits.createPriceComparison.toOrgIds.maxItems;

/** A required field whose form value is an array of partners. */
export function PartnersField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Omit<FieldProps<Values>, 'isRequired'>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: ({ length }: Partner[]) =>
        (length > 0 && length <= MAX_PARTNER_COUNT) ||
        t('priceRequests.partnerCountError', { max: MAX_PARTNER_COUNT }),
    },
  });
  const partners: Partner[] = field.value;
  const [type, setType] = useState(partners[0]?.type ?? 'lab');

  function isSelected({ id }: Partner): boolean {
    return partners.some(partner => partner.id === id);
  }

  function togglePartner(partner: Partner) {
    field.onChange(
      isSelected(partner)
        ? partners.filter(({ id }) => id !== partner.id)
        : [...partners, partner],
    );
  }

  return (
    <FieldFrame
      fieldRef={field.ref}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      {partners.map(partner => (
        <ListRow
          key={partner.id}
          icon={ORGANISATION_ICONS[partner.type]}
          title={partner.name}
          subtitle={partner.city}
          trailing={
            <IconButton
              icon="close-circle"
              color="textSecondary"
              label={t('priceRequests.removePartner', { name: partner.name })}
              onPress={() => togglePartner(partner)}
            />
          }
        />
      ))}
      <Button
        variant="outline"
        icon="add"
        label={t('priceRequests.choosePartners')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet
          title={t('priceRequests.choosePartners')}
          hasList
          footer={<Button label={t('common.done')} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <Toolbar>
            <SegmentedControl
              isTinted
              options={enumValues.PartnerType.map(value => ({
                value,
                label: t(`partners.types.${value}`),
              }))}
              value={type}
              onChange={setType}
            />
          </Toolbar>
          <PartnerList
            type={type}
            renderPartner={partner => (
              <CheckboxRow
                label={partner.name}
                description={partner.city}
                value={isSelected(partner)}
                onChange={() => togglePartner(partner)}
              />
            )}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

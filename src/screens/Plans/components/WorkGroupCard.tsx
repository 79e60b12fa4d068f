import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, Card, ListRow } from '../../../components/common';
import { ProcedureField } from '../../../components/PriceList/ProcedureField';
import { hasSurfaces } from '../../../components/Tooth/surfaces';
import { SurfacesField } from '../../../components/Tooth/SurfacesField';
import { TeethField } from '../../../components/Tooth/TeethField';
import { useOrganisation } from '../../../contexts/SessionContext';
import type {
  PriceListItem,
  ToothMarkType,
} from '../../../services/api/generated';
import type { WorkValues } from './workValues';

interface WorkGroupCardProps {
  index: number;
  teeth: number[];
  markType: ToothMarkType;
  onRemove?(): void;
}

/** The fields of one of `groups`. It needs the work form's FormProvider. */
export function WorkGroupCard({
  index,
  teeth,
  markType,
  onRemove,
}: WorkGroupCardProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { control, setValue } = useFormContext<WorkValues>();

  function applyListedItem({ price, mark }: PriceListItem) {
    setValue(`groups.${index}.price`, price, { shouldValidate: true });
    if (!hasSurfaces(mark)) {
      for (const tooth of teeth) {
        setValue(`groups.${index}.surfaces.tooth${tooth}`, []);
      }
    }
  }

  return (
    <Card>
      <ProcedureField
        control={control}
        name={`groups.${index}.procedure`}
        label={t('plans.procedure')}
        isRequired
        onPick={applyListedItem}
      />
      <TeethField
        control={control}
        name={`groups.${index}.teeth`}
        label={t('plans.teeth')}
        hint={teeth.length === 0 ? t('plans.wholeMouth') : undefined}
      />
      <AmountField
        control={control}
        name={`groups.${index}.price`}
        label={teeth.length > 1 ? t('plans.pricePerTooth') : t('common.price')}
        currencyFormat={organisation}
        isRequired
      />
      {hasSurfaces(markType) &&
        teeth.map(tooth => (
          <SurfacesField
            key={tooth}
            control={control}
            name={`groups.${index}.surfaces.tooth${tooth}`}
            label={t('plans.toothSurfaces', { tooth })}
          />
        ))}
      {onRemove && (
        <ListRow
          icon="trash-outline"
          title={t('common.remove')}
          isDestructive
          onPress={onRemove}
        />
      )}
    </Card>
  );
}

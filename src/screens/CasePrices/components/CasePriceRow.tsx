import { useTranslation } from 'react-i18next';
import { DenseRow } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { CasePrice } from '../../../services/api/generated';
import { formatMoney } from '../../../utils/money';

interface CasePriceRowProps {
  casePrice: CasePrice;
  onPress(): void;
}

export function CasePriceRow({
  casePrice: { workType, material, studyType, unit, price },
  onPress,
}: CasePriceRowProps) {
  const { t } = useTranslation();
  const rowProps = { value: formatMoney(price, useOrganisation()), onPress };
  if (workType) {
    return (
      <DenseRow
        {...rowProps}
        title={t(`cases.workTypes.${workType}`)}
        subtitle={
          material
            ? t(`cases.materials.${material}`)
            : t('casePrices.anyMaterial')
        }
        caption={t(`casePrices.units.${unit}`)}
      />
    );
  }
  return (
    studyType && (
      <DenseRow {...rowProps} title={t(`cases.studyTypes.${studyType}`)} />
    )
  );
}

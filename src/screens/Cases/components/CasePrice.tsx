import { useTranslation } from 'react-i18next';
import {
  AmountField,
  AppText,
  Button,
  FormSheet,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import {
  useUpdateLabCaseMutation,
  type LabCase,
} from '../../../services/api/generated';
import { useApiForm } from '../../../shared/hooks/useApiForm';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { formatMoney } from '../../../utils/money';
import { CaseSection } from './CaseSection';
import { useCaseAccess } from './useCaseAccess';

interface PriceSheetProps {
  labCase: LabCase;
  title: string;
  onClose(): void;
}

function PriceSheet({ labCase, title, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [updateLabCase] = useUpdateLabCaseMutation();
  const form = useApiForm({
    defaultValues: { price: labCase.price ?? '' },
    async onSubmit({ price }) {
      await updateLabCase({
        organisationId,
        id: labCase.id,
        body: { price: price || null },
      }).unwrap();
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
      <AmountField
        control={form.control}
        name="price"
        label={t('common.price')}
        hint={t('cases.price.hint')}
        currencyFormat={labCase}
      />
    </FormSheet>
  );
}

export function CasePrice({ labCase }: { labCase: LabCase }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { canMoveAndPrice } = useCaseAccess(labCase);
  const { price } = labCase;
  const actionLabel =
    price === null ? t('cases.price.set') : t('cases.price.change');
  return (
    <CaseSection
      title={t('common.price')}
      trailing={
        canMoveAndPrice && (
          <Button variant="text" label={actionLabel} onPress={sheet.open} />
        )
      }
    >
      {price === null ? (
        <AppText color="textSecondary">{t('cases.price.notSet')}</AppText>
      ) : (
        <AppText variant="title" color="primary">
          {formatMoney(price, labCase)}
        </AppText>
      )}
      {sheet.isOpen && (
        <PriceSheet
          labCase={labCase}
          title={actionLabel}
          onClose={sheet.close}
        />
      )}
    </CaseSection>
  );
}

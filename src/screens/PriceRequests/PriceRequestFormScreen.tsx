import { useTranslation } from 'react-i18next';
import { Card, FormScreen } from '../../components/common';
import { PartnerLoader } from '../../components/Partner/PartnerLoader';
import { useOrganisation } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useCreatePriceComparisonMutation,
  type Partner,
} from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { DescriptionField } from './components/DescriptionField';
import { PartnersField } from './components/PartnersField';

type ScreenProps = RootScreenProps<'PriceRequestForm'>;

function PriceRequestForm({
  navigation,
  initialPartner,
}: Pick<ScreenProps, 'navigation'> & { initialPartner: Partner | undefined }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { id: organisationId } = useOrganisation();
  const [createPriceComparison] = useCreatePriceComparisonMutation();
  const form = useApiForm({
    defaultValues: {
      description: '',
      partners: initialPartner ? [initialPartner] : [],
    },
    fieldNames: { toOrgIds: 'partners' },
    async onSubmit({ description, partners }, idempotency) {
      const comparison = await createPriceComparison({
        organisationId,
        ...idempotency,
        body: { description, toOrgIds: partners.map(partner => partner.id) },
      }).unwrap();
      navigation.replace('PriceComparison', { comparisonId: comparison.id });
      showToast(t('priceRequests.sent'));
    },
  });
  return (
    <FormScreen
      title={t('priceRequests.ask')}
      form={form}
      submitLabel={t('partners.send')}
    >
      <Card>
        <DescriptionField control={form.control} name="description" />
      </Card>
      <Card>
        <PartnersField
          control={form.control}
          name="partners"
          label={t('priceRequests.sendTo')}
          hint={t('priceRequests.sendToHint')}
        />
      </Card>
    </FormScreen>
  );
}

export function PriceRequestFormScreen({ route, navigation }: ScreenProps) {
  const { t } = useTranslation();
  return (
    <PartnerLoader
      partnerId={route.params.toOrgId}
      title={t('priceRequests.ask')}
    >
      {partner => (
        <PriceRequestForm navigation={navigation} initialPartner={partner} />
      )}
    </PartnerLoader>
  );
}

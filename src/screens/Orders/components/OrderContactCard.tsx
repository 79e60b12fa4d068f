import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Divider,
  ListRow,
  SectionTitle,
  TitledCard,
} from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { useDirections } from '../../../shared/hooks/useDirections';
import { joinDetails } from '../../../utils/text';

/** The other party of the order, and the clinic's note. */
export function OrderContactCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const party = useOrganisation().type === 'store' ? 'clinic' : 'store';
  const { name, address, city, phone, deleted } = order[party];
  const isDeliveryDue =
    party === 'clinic' &&
    (order.status === 'confirmed' || order.status === 'shipped');

  return (
    <TitledCard title={t(`orders.parties.${party}`)}>
      <ListRow
        icon={party === 'clinic' ? 'location-outline' : 'storefront-outline'}
        title={formatPartnerName(name)}
        subtitle={joinDetails(address, city)}
        trailing={<CallIcon phone={phone} />}
      />
      {deleted && (
        <AppText color="textSecondary">
          {t(`orders.deletedParties.${party}`)}
        </AppText>
      )}
      {isDeliveryDue && (
        <Button
          variant="outline"
          icon="navigate-outline"
          label={t('common.directions')}
          onPress={() =>
            openDirections({ address, city, lat: null, lng: null })
          }
        />
      )}
      {order.note !== '' && (
        <>
          <Divider />
          <SectionTitle title={t('orders.note')} />
          <AppText>{order.note}</AppText>
        </>
      )}
    </TitledCard>
  );
}

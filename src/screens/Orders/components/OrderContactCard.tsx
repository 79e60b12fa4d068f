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
import { WhatsAppIcon } from '../../../components/Contact/WhatsAppIcon';
import { formatPartnerName } from '../../../components/Partner/partnerNames';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { useDirections } from '../../../shared/hooks/useDirections';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

/** The other party of the order, and the clinic's note. */
export function OrderContactCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const party = useOrganisation().type === 'store' ? 'clinic' : 'store';
  const { name, address, city, phone, deleted } = order[party];
  const isDeliveryDue =
    party === 'clinic' &&
    order.customerId === null &&
    (order.status === 'confirmed' || order.status === 'shipped');

  const message = t(`orders.messages.${order.status}`, {
    name,
    storeName: order.store.name,
    number: order.number,
    total: formatMoney(order.total, order),
  });
  return (
    <TitledCard title={t(`orders.parties.${party}`)}>
      <ListRow
        icon={party === 'clinic' ? 'location-outline' : 'storefront-outline'}
        title={formatPartnerName(name)}
        subtitle={
          order.customerId
            ? t('customers.notJoined')
            : joinDetails(address, city)
        }
        trailing={
          <>
            <CallIcon phone={phone} />
            {party === 'clinic' && (
              <WhatsAppIcon phone={phone} message={message} />
            )}
          </>
        }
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
          <SectionTitle
            title={
              order.customerId ? t('orders.customerNote') : t('orders.note')
            }
          />
          <AppText>{order.note}</AppText>
        </>
      )}
    </TitledCard>
  );
}

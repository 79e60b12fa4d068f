import { useTranslation } from 'react-i18next';
import {
  AppText,
  Divider,
  ListRow,
  SectionTitle,
  TitledCard,
} from '../../../components/common';
import { CallIcon } from '../../../components/Contact/CallIcon';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/text';

/** The other party of the order, and the clinic's note. */
export function OrderContactCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const party = useOrganisation().type === 'store' ? 'clinic' : 'store';
  const { name, address, city, phone } = order[party];

  return (
    <TitledCard title={t(`orders.parties.${party}`)}>
      <ListRow
        icon={party === 'clinic' ? 'location-outline' : 'storefront-outline'}
        title={name}
        subtitle={joinDetails(address, city)}
        trailing={<CallIcon phone={phone} />}
      />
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

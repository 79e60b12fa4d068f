import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  IconButton,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { Order } from '../../../services/api/generated';
import { useLinks } from '../../../shared/hooks/useLinks';
import { joinDetails } from '../../../utils/text';

/** The other party of the order, and the clinic's note. */
export function OrderContactCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { callPhone } = useLinks();
  const party = useOrganisation().type === 'store' ? 'clinic' : 'store';
  const { name, address, city, phone } = order[party];

  return (
    <Card>
      <SectionTitle title={t(`orders.parties.${party}`)} />
      <ListRow
        icon={party === 'clinic' ? 'location-outline' : 'storefront-outline'}
        title={name}
        subtitle={joinDetails(address, city)}
        trailing={
          phone !== null && (
            <IconButton
              icon="call-outline"
              label={t('common.call')}
              onPress={() => callPhone(phone)}
            />
          )
        }
      />
      {order.note !== '' && (
        <>
          <Divider />
          <SectionTitle title={t('orders.note')} />
          <AppText>{order.note}</AppText>
        </>
      )}
    </Card>
  );
}

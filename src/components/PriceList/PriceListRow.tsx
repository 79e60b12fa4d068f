import { useOrganisation } from '../../contexts/SessionContext';
import type { PriceListItem } from '../../services/api/generated';
import { formatMoney } from '../../utils/money';
import { AppText, ListRow } from '../common';

interface PriceListRowProps {
  item: PriceListItem;
  onPress?(item: PriceListItem): void;
}

export function PriceListRow({ item, onPress }: PriceListRowProps) {
  const organisation = useOrganisation();
  return (
    <ListRow
      icon="pricetag-outline"
      title={item.procedure}
      trailing={
        <AppText variant="value">
          {formatMoney(item.price, organisation)}
        </AppText>
      }
      onPress={onPress && (() => onPress(item))}
    />
  );
}

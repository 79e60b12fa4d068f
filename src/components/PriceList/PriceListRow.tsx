import { useOrganisation } from '../../contexts/SessionContext';
import type { PriceListItem } from '../../services/api/generated';
import { formatMoney } from '../../utils/money';
import { ListRow } from '../common';

interface PriceListRowProps {
  item: PriceListItem;
  onPress?(item: PriceListItem): void;
}

export function PriceListRow({ item, onPress }: PriceListRowProps) {
  const organisation = useOrganisation();
  return (
    <ListRow
      title={item.procedure}
      value={formatMoney(item.price, organisation)}
      onPress={onPress && (() => onPress(item))}
    />
  );
}

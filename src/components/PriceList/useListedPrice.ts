import { useOrganisation } from '../../contexts/SessionContext';
import { useListPriceListItemsQuery } from '../../services/api/generated';

/** Returns undefined until the price list has loaded, and for a procedure that is not on it. */
export function useListedPrice(procedure: string): string | undefined {
  const { currentData } = useListPriceListItemsQuery({
    organisationId: useOrganisation().id,
  });
  return currentData?.items.find(
    item => item.procedure.toLowerCase() === procedure.toLowerCase(),
  )?.price;
}

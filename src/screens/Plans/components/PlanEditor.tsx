import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppText,
  Button,
  Columns,
  ListCard,
  ScrollContent,
} from '../../../components/common';
import { PlanChart } from '../../../components/Plan/PlanChart';
import { PlanItemRow } from '../../../components/Plan/PlanItemRow';
import { PlanTotals } from '../../../components/Plan/PlanTotals';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { Patient, PlanItem } from '../../../services/api/generated';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { BillingRow } from './BillingRow';
import { PlanItemSheet } from './PlanItemSheet';
import { usePlanBilling } from './usePlanBilling';

interface PlanEditorProps {
  patient: Patient;
  items: PlanItem[];
  onRefresh(): Promise<unknown>;
}

export function PlanEditor({ patient, items, onRefresh }: PlanEditorProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const canBill = usePermission('money.manage');
  const { selectedItems, toggleItem, invoiceSelectedItems } = usePlanBilling(
    patient,
    items,
  );
  const [editedItem, setEditedItem] = useSelectedItem<Partial<PlanItem>>(
    items,
    'id',
  );

  function renderItem(item: PlanItem) {
    const row = (
      <PlanItemRow
        key={item.id}
        item={item}
        currencyFormat={organisation}
        onPress={() => setEditedItem(item)}
      />
    );
    return canBill ? (
      <BillingRow
        key={item.id}
        item={item}
        isSelected={selectedItems.includes(item)}
        onToggle={() => toggleItem(item)}
      >
        {row}
      </BillingRow>
    ) : (
      row
    );
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <PlanChart
          items={items}
          birthDate={patient.birthDate}
          onPressTooth={tooth => setEditedItem({ tooth })}
        />
        {items.length === 0 ? (
          <AppText color="textSecondary" isCentered>
            {t('plans.emptyHint')}
          </AppText>
        ) : (
          <>
            <ListCard>{items.map(renderItem)}</ListCard>
            <PlanTotals items={items} currencyFormat={organisation} />
          </>
        )}
      </ScrollContent>
      <ActionBar>
        <Columns>
          <Button
            variant={selectedItems.length > 0 ? 'outline' : 'primary'}
            icon="add"
            label={t('plans.addItem')}
            onPress={() => setEditedItem({})}
          />
          {selectedItems.length > 0 && (
            <Button
              label={t('plans.invoiceItems', { count: selectedItems.length })}
              onPress={invoiceSelectedItems}
            />
          )}
        </Columns>
      </ActionBar>
      {editedItem && (
        <PlanItemSheet
          patient={patient}
          item={editedItem}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Screen,
  SegmentedControl,
  Toolbar,
} from '../../components/common';
import { GroupBuyList } from '../../components/GroupBuy/GroupBuyList';
import { CaseSearchButton } from '../../components/LabCase/CaseSearchButton';
import { usePermission } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import { spacing } from '../../styles';
import { CasesSegment } from './components/CasesSegment';
import { ClinicOrderList } from './components/ClinicOrderList';
import { PriceComparisonList } from './components/PriceComparisonList';

const SEGMENTS = ['cases', 'orders', 'priceRequests', 'groupBuys'] as const;

export type SuppliersSegment = (typeof SEGMENTS)[number];

export function SuppliersScreen({
  route,
  navigation,
}: RootScreenProps<'Suppliers'>) {
  const { t } = useTranslation();
  const canSeeAccounts = usePermission('money.manage');
  const canBuy = usePermission('operations.manage');
  const segment = route.params?.segment ?? 'cases';
  return (
    <Screen
      title={t('partners.title')}
      actions={
        <>
          {canSeeAccounts && (
            <Button
              variant="text"
              icon="wallet-outline"
              label={t('navigation.tabs.Accounts')}
              style={styles.accountsButton}
              onPress={() => navigation.navigate('Accounts')}
            />
          )}
          {segment === 'cases' && <CaseSearchButton />}
        </>
      }
    >
      {canBuy && (
        <Toolbar>
          <SegmentedControl
            options={SEGMENTS.map(value => ({
              value,
              label: t(`partners.segments.${value}`),
            }))}
            value={segment}
            onChange={value => navigation.setParams({ segment: value })}
          />
        </Toolbar>
      )}
      {segment === 'cases' && <CasesSegment />}
      {segment === 'orders' && <ClinicOrderList />}
      {segment === 'priceRequests' && <PriceComparisonList />}
      {segment === 'groupBuys' && (
        <GroupBuyList emptyMessage={t('groupBuys.empty.clinic')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountsButton: { marginEnd: spacing.sm },
});

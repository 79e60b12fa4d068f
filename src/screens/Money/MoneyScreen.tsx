import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, Toolbar } from '../../components/common';
import { TabScreen } from '../../components/Workspace/TabScreen';
import type { MoneySection } from '../../routes/areas/money';
import type { TabParamList } from '../../routes/types';
import { DebtorsSection } from './components/DebtorsSection';
import { ExpensesSection } from './components/ExpensesSection';
import { InstalmentsSection } from './components/InstalmentsSection';
import { InvoicesSection } from './components/InvoicesSection';
import { ReportSection } from './components/ReportSection';

type MoneyTabProps = BottomTabScreenProps<TabParamList, 'Money'>;

const SECTIONS: MoneySection[] = [
  'invoices',
  'debtors',
  'instalments',
  'expenses',
  'report',
];

export function MoneyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<MoneyTabProps['navigation']>();
  const { params } = useRoute<MoneyTabProps['route']>();
  const section = params?.section ?? 'invoices';
  return (
    <TabScreen title={t('navigation.tabs.Money')}>
      <Toolbar>
        <SegmentedControl
          options={SECTIONS.map(value => ({
            value,
            label: t(`money.sections.${value}`),
          }))}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </Toolbar>
      {section === 'invoices' && <InvoicesSection />}
      {section === 'debtors' && <DebtorsSection />}
      {section === 'instalments' && <InstalmentsSection />}
      {section === 'expenses' && <ExpensesSection />}
      {section === 'report' && (
        <ReportSection
          selectedMonth={params?.month}
          onSelectMonth={month => navigation.setParams({ month })}
        />
      )}
    </TabScreen>
  );
}

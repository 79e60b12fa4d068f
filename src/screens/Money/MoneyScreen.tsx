import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Toolbar } from '../../components/common';
import { InvoiceList } from '../../components/Invoice/InvoiceList';
import { TabScreen } from '../../components/Workspace/TabScreen';
import type { InvoiceStatus } from '../../services/api/generated';

const STATUSES: InvoiceStatus[] = [
  'draft',
  'issued',
  'partly_paid',
  'paid',
  'void',
];

export function MoneyScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InvoiceStatus>();
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map(value => ({ value, label: t(`money.statuses.${value}`) })),
  ];
  return (
    <TabScreen title={t('navigation.tabs.Money')}>
      <Toolbar>
        <ChipGroup
          isScrollable
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <InvoiceList status={status} />
    </TabScreen>
  );
}

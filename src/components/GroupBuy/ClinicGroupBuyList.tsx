import { useTranslation } from 'react-i18next';
import { GroupBuyList } from './GroupBuyList';

export function ClinicGroupBuyList() {
  const { t } = useTranslation();
  return <GroupBuyList emptyMessage={t('groupBuys.empty.clinic')} />;
}

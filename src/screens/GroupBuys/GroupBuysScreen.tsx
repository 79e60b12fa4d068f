import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GroupBuyList } from '../../components/GroupBuy/GroupBuyList';
import { PublishPrompt } from '../../components/Organisation/PublishPrompt';
import { TabScreen } from '../../components/Workspace/TabScreen';

export function GroupBuysScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScreen title={t('navigation.tabs.GroupBuys')}>
      <PublishPrompt />
      <GroupBuyList
        emptyMessage={t('groupBuys.empty.store')}
        createAction={{
          label: t('groupBuys.new'),
          onPress: () => navigation.navigate('GroupBuyForm', {}),
        }}
      />
    </TabScreen>
  );
}

import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
} from '../../components/common';
import { useAction } from '../../shared/hooks/useAction';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';
import { LanguageRow } from './components/LanguageRow';
import { LockRow } from './components/LockRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();

  function handleSignOut() {
    return runAction({
      confirmation: {
        title: t('settings.signOut'),
        message: t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
      },
      run: () => dispatch(signOut()),
    });
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <ListCard>
          <LanguageRow />
          <LockRow />
        </ListCard>
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={t('settings.signOut')}
            isDestructive
            onPress={handleSignOut}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}

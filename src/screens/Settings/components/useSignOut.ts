import { useTranslation } from 'react-i18next';
import { useAction } from '../../../shared/hooks/useAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { signOut } from '../../../shared/redux/sessionThunks';

/** Returns a function that asks first, and then signs this phone out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useAction();

  return () =>
    runAction({
      confirmation: {
        title: t('settings.signOut'),
        message: t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
      },
      run: () => dispatch(signOut()),
    });
}

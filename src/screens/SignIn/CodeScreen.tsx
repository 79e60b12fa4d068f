import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/common';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';
import type { RootScreenProps } from '../../routes/types';
import { useVerifyCodeMutation } from '../../services/api/generated';
import { useAppDispatch } from '../../shared/redux/hooks';
import { startSession } from '../../shared/redux/sessionThunks';
import { getLanguage } from '../../utils/language/i18n';
import { resolveCountry } from '../../utils/regions';
import { CodeForm } from './components/CodeForm';

export function CodeScreen({
  route: { params: sentCode },
}: RootScreenProps<'Code'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { region } = useDevice();
  const [verifyCode] = useVerifyCodeMutation();

  async function signIn(code: string) {
    const body = {
      destination: sentCode.destination,
      code,
      country: resolveCountry(region.country),
      locale: getLanguage(),
    };
    const result = await verifyCode({ body }).unwrap();
    await dispatch(startSession(result));
    if (result.isDeletionCancelled) {
      showToast(t('deletion.account.cancelled'), 'info');
    }
  }

  return (
    <Screen title={t('signIn.enterCode')}>
      <ScrollContent>
        <CodeForm sentCode={sentCode} onVerify={signIn} />
      </ScrollContent>
    </Screen>
  );
}

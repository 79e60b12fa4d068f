import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  IconButton,
  TextField,
} from '../../components/common';
import { useUpdateAccountMutation } from '../../services/api/generated';
import { useApiForm } from '../../shared/hooks/useApiForm';
import { useAppDispatch } from '../../shared/redux/hooks';
import { signOut } from '../../shared/redux/sessionThunks';

export function NameScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useApiForm({
    defaultValues: { displayName: '' },
    async onSubmit(body) {
      await updateAccount({ body }).unwrap();
    },
  });

  return (
    <FormScreen
      title={t('signIn.welcome')}
      form={form}
      submitLabel={t('common.continue')}
      actions={
        <IconButton
          icon="log-out-outline"
          label={t('settings.signOut')}
          onPress={() => dispatch(signOut())}
        />
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          label={t('signIn.yourName')}
          hint={t('signIn.nameHint')}
          isRequired
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}

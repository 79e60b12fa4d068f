import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../shared/hooks/useApiForm';
import { i18n } from '../../utils/language/i18n';
import { Banner, type FormActionsProps } from '../common';

/** Form actions that ask the clinic to accept what the store changed, in place of submitting. */
export function buildAcceptanceProps<Values extends FieldValues>(
  form: ApiForm<Values>,
  message: string,
  onAccept: () => void,
): FormActionsProps<Values> {
  async function acceptChanges() {
    onAccept();
    form.clearSubmitError();
  }

  return {
    form: { ...form, submit: acceptChanges, submitError: undefined },
    submitLabel: i18n.t('orders.cart.acceptChanges'),
    errorBanner: <Banner tone="warning" message={message} />,
  };
}

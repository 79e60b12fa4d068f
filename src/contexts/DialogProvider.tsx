import { useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button } from '../components/common';
import { DialogContext, type Confirmation } from './DialogContext';
import { usePressCooldown } from './PressCooldownContext';

interface OpenDialog extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export function DialogProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const cooldown = usePressCooldown();
  const [dialog, setDialog] = useState<OpenDialog>();

  const requestConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>(resolve => setDialog({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    cooldown.start();
    dialog?.resolve(isConfirmed);
    setDialog(undefined);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialog && (
        <BottomSheet
          role="alertdialog"
          title={dialog.title}
          onClose={() => closeDialog(false)}
        >
          <AppText variant="bodyLarge">{dialog.message}</AppText>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={dialog.cancelLabel ?? t('common.goBack')}
            variant="outline"
            onPress={() => closeDialog(false)}
          />
        </BottomSheet>
      )}
    </DialogContext>
  );
}

import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common';
import { useAction } from '../../../shared/hooks/useAction';

interface DeleteRowProps {
  title: string;
  /** Names the record in the question that is asked first. */
  message: string;
  successMessage: string;
  onDelete(): Promise<unknown>;
}

/** The last row of a sheet that edits a record. */
export function DeleteRow({
  title,
  message,
  successMessage,
  onDelete,
}: DeleteRowProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const confirmation = {
    title,
    message,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };
  return (
    <ListRow
      icon="trash-outline"
      title={title}
      isDestructive
      onPress={() => runAction({ confirmation, run: onDelete, successMessage })}
    />
  );
}

import { useDeletion, type Deletion } from '../../shared/hooks/useDeletion';
import { ListRow } from './ListRow';

interface DeleteRowProps extends Omit<Deletion, 'run'> {
  onDelete(): Promise<unknown>;
}

/** Calls `onDelete` after a confirmation. It is the last row of a record's sheet or actions. */
export function DeleteRow({ onDelete, ...texts }: DeleteRowProps) {
  const confirmDeletion = useDeletion();
  return (
    <ListRow
      icon="trash-outline"
      title={texts.title}
      isDestructive
      onPress={() => confirmDeletion({ ...texts, run: onDelete })}
    />
  );
}

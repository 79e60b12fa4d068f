import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/common';
import { DependantSheet } from '../../../components/Family/DependantSheet';
import {
  useDeleteDependantMutation,
  type Dependant,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';

export function DependantMenu({ dependant }: { dependant: Dependant }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [deleteDependant] = useDeleteDependantMutation();
  const editSheet = useDisclosure();
  const { id, name } = dependant;

  function handleRemove() {
    return runAction({
      confirmation: {
        title: t('patientView.removeDependant'),
        message: t('patientView.removeDependantMessage', { name }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      run: () => deleteDependant({ id }).unwrap(),
      successMessage: t('patientView.dependantRemoved'),
    });
  }

  return (
    <>
      <MenuButton
        title={name}
        items={[
          {
            icon: 'create-outline',
            title: t('patientView.editDependant'),
            onPress: editSheet.open,
          },
          {
            icon: 'trash-outline',
            title: t('patientView.removeDependant'),
            isDestructive: true,
            onPress: handleRemove,
          },
        ]}
      />
      {editSheet.isOpen && (
        <DependantSheet dependant={dependant} onClose={editSheet.close} />
      )}
    </>
  );
}

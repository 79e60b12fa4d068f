import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../contexts/SessionContext';
import type { ImportKind } from '../../services/api/generated';
import type { ButtonProps } from '../common';

/** Returns the action that opens the importer, or `false` when the role may not import. */
export function useImportAction(kind: ImportKind): ButtonProps | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canImport = usePermission('operations.manage');
  return (
    canImport && {
      icon: 'cloud-upload-outline',
      label: t(`imports.${kind}.title`),
      onPress: () => navigation.navigate('Import', { kind }),
    }
  );
}

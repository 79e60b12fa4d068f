import { useTranslation } from 'react-i18next';
import { IconButton, QueryView, Screen } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { RootScreenProps } from '../../routes/types';
import {
  useDeleteImportMutation,
  useGetImportQuery,
  type ListImport,
} from '../../services/api/generated';
import { getAccessibleData } from '../../services/api/getAccessibleData';
import { useAction } from '../../shared/hooks/useAction';
import { PreviewStep } from './components/PreviewStep';
import { ProgressStep } from './components/ProgressStep';
import { ResultStep } from './components/ResultStep';

function renderStep(listImport: ListImport) {
  switch (listImport.status) {
    case 'running':
      return <ProgressStep progress={listImport.progress} />;
    case 'completed':
      return <ResultStep listImport={listImport} />;
    default:
      return <PreviewStep listImport={listImport} />;
  }
}

export function ImportDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ImportDetail'>) {
  const { t } = useTranslation();
  const { kind, importId: id } = route.params;
  const organisationId = useOrganisation().id;
  const query = useGetImportQuery({ organisationId, id });
  const runAction = useAction();
  const [deleteImport] = useDeleteImportMutation();
  const { fileName, allowedActions } = getAccessibleData(query) ?? {};

  function handleDelete() {
    return runAction({
      confirmation: {
        title: t('imports.remove.title'),
        message: t(`imports.${kind}.removeMessage`, { fileName }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      async run() {
        await deleteImport({ organisationId, id }).unwrap();
        navigation.goBack();
      },
      successMessage: t('imports.remove.done'),
    });
  }

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={fileName}
      actions={
        allowedActions?.includes('delete') && (
          <IconButton
            icon="trash-outline"
            label={t('imports.remove.label')}
            onPress={handleDelete}
          />
        )
      }
    >
      <QueryView query={query} notFoundMessage={t('imports.notFound')}>
        {renderStep}
      </QueryView>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  Divider,
  ListRow,
  Screen,
  ScrollContent,
  TitledCard,
} from '../../components/common';
import { useDevice } from '../../contexts/DeviceContext';
import type { RootScreenProps } from '../../routes/types';
import type { PickedFile } from '../../services/device/fileServices';
import { ImportStepper } from './components/ImportStepper';
import { ImportUploadSheet } from './components/ImportUploadSheet';
import { RecentImports } from './components/RecentImports';

const MAX_MEGABYTES = 20;
const MAX_FILE_SIZE = MAX_MEGABYTES * 1024 * 1024;

/** The server reads only the list in Cuspline's export, so its attachments do not count. */
function isTooLarge({ name, size }: PickedFile): boolean {
  return (size ?? 0) > MAX_FILE_SIZE && !/\.zip$/i.test(name);
}

export function ImportScreen({ navigation, route }: RootScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { pickFiles } = useDevice();
  const [file, setFile] = useState<PickedFile>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickFile() {
    const result = await pickFiles('document', 1);
    const [pickedFile] = result.status === 'picked' ? result.files : [];
    if (pickedFile && isTooLarge(pickedFile)) {
      setErrorMessage(t('imports.tooLarge', { megabytes: MAX_MEGABYTES }));
      await pickedFile.release();
      return;
    }
    const hasFailed = !pickedFile && result.status !== 'cancelled';
    setErrorMessage(hasFailed ? t('files.problems.failed') : undefined);
    setFile(pickedFile);
  }

  function openImport(importId: string) {
    navigation.navigate('ImportDetail', { kind, importId });
  }

  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <ScrollContent>
        <ImportStepper step="file" />
        <TitledCard title={t(`imports.${kind}.heading`)}>
          <AppText color="textSecondary">{t(`imports.${kind}.intro`)}</AppText>
          <Divider />
          <ListRow
            icon="document-text-outline"
            title={t('imports.formats')}
            subtitle={t('imports.limits', { megabytes: MAX_MEGABYTES })}
          />
          <ListRow
            icon="list-outline"
            title={t(`imports.${kind}.required`)}
            subtitle={t(`imports.${kind}.optional`)}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('imports.checkFirst')}
            subtitle={t('imports.noDuplicates')}
          />
        </TitledCard>
        <RecentImports onOpen={openImport} />
      </ScrollContent>
      <ActionBar>
        {errorMessage !== undefined && (
          <Banner tone="danger" message={errorMessage} />
        )}
        <Button
          label={t('files.sources.document')}
          icon="document-attach-outline"
          onPress={pickFile}
        />
      </ActionBar>
      {file && (
        <ImportUploadSheet
          kind={kind}
          file={file}
          onCreated={openImport}
          onClose={() => setFile(undefined)}
        />
      )}
    </Screen>
  );
}

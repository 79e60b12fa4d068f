import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Banner,
  Button,
  ScrollContent,
} from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  api,
  useStartImportMutation,
  useUpdateImportMutation,
  type ImportOptions,
  type ListImport,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { CountsCard } from './CountsCard';
import { FirstRows } from './FirstRows';
import { getCountOptions } from './formatCount';
import { ImportStepper } from './ImportStepper';
import { MappingCard } from './MappingCard';
import { MissingFields } from './MissingFields';
import { ProblemList } from './ProblemList';
import { QuestionCard } from './QuestionCard';
import { listSettings } from './settings';
import { SettingsCard } from './SettingsCard';

export function PreviewStep({ listImport }: { listImport: ListImport }) {
  const { t } = useTranslation();
  const { id, kind, status, preview, version, allowedActions } = listImport;
  const { layout } = preview;
  const args = { organisationId: useOrganisation().id, id };
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const [updateImport, { isLoading: isReading }] = useUpdateImportMutation();
  const [startImport] = useStartImportMutation();

  const settings = listSettings(layout);
  const openSetting = settings.find(setting => setting.question);
  const rowCount =
    preview.newCount +
    (kind === 'products' ? preview.existingCount : (preview.updatedCount ?? 0));

  /** Shows a response at once, so that the next tap cannot act on the earlier preview. */
  function showChanges(changes: Partial<ListImport>) {
    dispatch(
      api.util.updateQueryData('getImport', args, cached => ({
        ...cached,
        ...changes,
      })),
    );
  }

  function changeOptions(importOptions: ImportOptions) {
    return runAction({
      run: () =>
        updateImport({ ...args, importOptions: { ...importOptions, version } })
          .unwrap()
          .then(showChanges),
    });
  }

  function getStartLabel() {
    if (isReading) {
      return t('imports.reading');
    }
    if (layout.blocker) {
      return t(`imports.${kind}.title`);
    }
    return rowCount > 0
      ? t(`imports.${kind}.start`, getCountOptions(rowCount))
      : t('imports.nothingNew');
  }

  return (
    <>
      <View
        aria-busy={isReading}
        style={[styles.content, isReading && styles.busy]}
      >
        <ScrollContent>
          <ImportStepper step="check" />
          {openSetting && (
            <QuestionCard setting={openSetting} onChange={changeOptions} />
          )}
          {!layout.blocker && <CountsCard listImport={listImport} />}
          {layout.blocker !== 'invalid_encoding' && (
            <>
              <MissingFields preview={preview} onChange={changeOptions} />
              <MappingCard
                kind={kind}
                layout={layout}
                onChange={changeOptions}
              />
              <FirstRows rows={preview.firstRows} />
              <ProblemList listImport={listImport} />
              <SettingsCard
                settings={settings.filter(setting => !setting.question)}
                kind={kind}
                layout={layout}
                onChange={changeOptions}
              />
            </>
          )}
        </ScrollContent>
      </View>
      <ActionBar>
        {status === 'failed' && (
          <Banner tone="danger" message={t('imports.failed')} />
        )}
        {layout.blocker && (
          <Banner
            tone="warning"
            message={t(
              openSetting
                ? 'imports.answerFirst'
                : `imports.${kind}.missingColumn`,
            )}
          />
        )}
        <Button
          label={getStartLabel()}
          isDisabled={
            isReading || rowCount === 0 || !allowedActions.includes('start')
          }
          onPress={() =>
            runAction({
              run: () =>
                startImport({ ...args, body: { version } })
                  .unwrap()
                  .then(started =>
                    showChanges({ ...started, allowedActions: [] }),
                  ),
            })
          }
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  busy: { opacity: 0.5, pointerEvents: 'none' },
});

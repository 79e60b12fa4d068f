import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ListCard,
  Row,
  SectionTitle,
  StatusBadge,
} from '../../../components/common';
import { useShareDownload } from '../../../components/File/useShareDownload';
import { useOrganisation } from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type {
  ImportProblem,
  ListImport,
} from '../../../services/api/generated';
import { layout, spacing } from '../../../styles';
import { getLanguage } from '../../../utils/language/i18n';
import { joinDetails } from '../../../utils/text';
import { formatCell } from './formatCell';

function ProblemRow({ problem }: { problem: ImportProblem }) {
  const { t } = useTranslation();
  const { rowNumber, columnName, value, code, isRowSkipped } = problem;
  const skipLabelKey = isRowSkipped
    ? 'imports.rowSkipped'
    : 'imports.valueSkipped';
  return (
    <View accessible style={styles.problem}>
      <Row>
        <AppText variant="label" style={layout.fill}>
          {joinDetails(t('imports.row', { rowNumber }), columnName)}
        </AppText>
        <StatusBadge
          label={t(
            code === 'combined_row' ? 'imports.rowCombined' : skipLabelKey,
          )}
          tone={isRowSkipped ? 'danger' : 'warning'}
        />
      </Row>
      {value ? <AppText numberOfLines={2}>{formatCell(value)}</AppText> : null}
      <AppText variant="caption" color="textSecondary">
        {t(`imports.causes.${code}`)}
      </AppText>
    </View>
  );
}

export function ProblemList({ listImport }: { listImport: ListImport }) {
  const { t } = useTranslation();
  const organisationId = useOrganisation().id;
  const shareDownload = useShareDownload();
  const { firstProblems, problemRowCount } = listImport.preview;
  if (problemRowCount === 0) {
    return null;
  }
  const shownRowCount = new Set(firstProblems.map(problem => problem.rowNumber))
    .size;
  return (
    <>
      <SectionTitle
        title={t(
          shownRowCount < problemRowCount
            ? 'imports.firstProblems'
            : 'imports.problems',
        )}
      />
      <ListCard>
        {firstProblems.map((problem, index) => (
          <ProblemRow key={index} problem={problem} />
        ))}
      </ListCard>
      <Button
        label={t('imports.shareProblems')}
        icon="share-outline"
        variant="outline"
        onPress={() =>
          shareDownload({
            path: buildApiPath('downloadImportProblems', {
              organisationId,
              id: listImport.id,
              locale: getLanguage(),
            }),
            fileName: 'import-problems.csv',
          })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: spacing.sm },
});

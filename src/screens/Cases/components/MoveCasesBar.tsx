import { useTranslation } from 'react-i18next';
import { ActionBar, AppText, Button, Row } from '../../../components/common';
import { findNextCaseStatus } from '../../../components/LabCase/caseStatuses';
import { useOrganisation } from '../../../contexts/SessionContext';
import {
  useMoveLabCasesMutation,
  type LabCase,
  type LabCaseStep,
} from '../../../services/api/generated';
import { useAction } from '../../../shared/hooks/useAction';
import { layout } from '../../../styles';

interface MoveCasesBarProps {
  /** The selected cases, which share one status. */
  cases: LabCase[];
  onClose(): void;
}

export function MoveCasesBar({ cases, onClose }: MoveCasesBarProps) {
  const { t } = useTranslation();
  const runAction = useAction();
  const organisationId = useOrganisation().id;
  const [moveLabCases] = useMoveLabCasesMutation();
  const nextStatus = cases[0] && findNextCaseStatus(cases[0]);

  function moveCases(status: LabCaseStep) {
    const body = {
      status,
      cases: cases.map(({ id, version }) => ({ id, version })),
    };
    return runAction({
      run: () => moveLabCases({ organisationId, body }).unwrap().then(onClose),
      successMessage: t('cases.board.moved', { count: cases.length }),
    });
  }

  return (
    <ActionBar>
      <Row>
        <Button
          variant="outline"
          label={t('cases.board.cancelSelection')}
          onPress={onClose}
        />
        {nextStatus ? (
          <Button
            label={`${t(`cases.moveTo.${nextStatus}`)} (${cases.length})`}
            style={layout.fill}
            onPress={() => moveCases(nextStatus)}
          />
        ) : (
          <AppText color="textSecondary" isCentered style={layout.fill}>
            {t('cases.board.selectionHint')}
          </AppText>
        )}
      </Row>
    </ActionBar>
  );
}

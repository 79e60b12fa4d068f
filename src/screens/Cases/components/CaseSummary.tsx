import { useTranslation } from 'react-i18next';
import {
  AppText,
  Divider,
  InfoRow,
  SectionTitle,
  TitledCard,
} from '../../../components/common';
import { CaseDueBadge } from '../../../components/LabCase/CaseBadges';
import { formatCaseTitle } from '../../../components/LabCase/caseText';
import type { LabCaseDetail } from '../../../services/api/generated';
import { formatDate } from '../../../utils/dates';
import { isolateLtr } from '../../../utils/text';
import { CaseFileGrid } from './CaseFileGrid';
import { CasePatientRow } from './CasePatientRow';

export function CaseSummary({ labCase }: { labCase: LabCaseDetail }) {
  const { t } = useTranslation();
  const { teeth, material, instructions } = labCase;
  return (
    <TitledCard
      title={formatCaseTitle(labCase)}
      trailing={<CaseDueBadge labCase={labCase} />}
    >
      <CasePatientRow labCase={labCase} />
      <Divider />
      {teeth.length > 0 && (
        <InfoRow
          icon="tooth-outline"
          label={t('cases.teeth')}
          value={isolateLtr(teeth.join(', '))}
        />
      )}
      <InfoRow
        icon="color-palette-outline"
        label={t('cases.shade')}
        value={labCase.shade}
      />
      <InfoRow
        icon="cube-outline"
        label={t('cases.material')}
        value={material && t(`cases.materials.${material}`)}
      />
      <InfoRow
        icon="scan-outline"
        label={t('cases.region')}
        value={labCase.region}
      />
      <InfoRow
        icon="calendar-outline"
        label={t('cases.dueDate')}
        value={formatDate(labCase.dueDate)}
      />
      {instructions !== '' && (
        <>
          <Divider />
          <SectionTitle title={t('cases.instructions')} />
          <AppText selectable>{instructions}</AppText>
        </>
      )}
      <CaseFileGrid caseId={labCase.id} files={labCase.attachments} />
    </TitledCard>
  );
}

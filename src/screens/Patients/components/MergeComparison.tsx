import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Columns,
  Divider,
  Row,
  StatusBadge,
} from '../../../components/common';
import { formatBalance } from '../../../components/Patient/formatBalance';
import { listPatientFacts } from '../../../components/Patient/listPatientFacts';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { PatientDetail } from '../../../services/api/generated';

const HEALTH_LISTS = ['allergies', 'conditions', 'medications'] as const;
const NO_VALUE = '—';

interface ComparedFact {
  label: string;
  value: string | null | undefined;
  isAlert?: boolean;
}

interface MergeComparisonProps {
  patient: PatientDetail;
  duplicate: PatientDetail;
  onSwap(): void;
}

function FactValue({ value, isAlert }: Partial<ComparedFact>) {
  return value ? (
    <AppText variant="label" color={isAlert ? 'danger' : 'text'}>
      {value}
    </AppText>
  ) : (
    <AppText color="textSecondary">{NO_VALUE}</AppText>
  );
}

/** Shows side by side each fact that either file has. */
export function MergeComparison({
  patient,
  duplicate,
  onSwap,
}: MergeComparisonProps) {
  const { t } = useTranslation();
  const organisation = useOrganisation();

  function listFacts(file: PatientDetail): ComparedFact[] {
    return [
      ...listPatientFacts(file),
      ...HEALTH_LISTS.map(name => ({
        label: t(`healthFile.${name}`),
        value: file[name]?.join(t('patients.listSeparator')),
        isAlert: true,
      })),
      { label: t('patients.fileNote'), value: file.note },
      {
        label: t('patients.merge.balance'),
        value: file.balance && formatBalance(file.balance, organisation),
      },
    ];
  }

  const duplicateFacts = listFacts(duplicate);
  const rows = listFacts(patient)
    .map((fact, index) => ({ fact, duplicateFact: duplicateFacts[index] }))
    .filter(({ fact, duplicateFact }) => fact.value || duplicateFact?.value);

  return (
    <Card>
      <Columns>
        <Row>
          <StatusBadge tone="success" label={t('patients.merge.kept')} />
        </Row>
        <Row>
          <StatusBadge tone="warning" label={t('patients.merge.duplicate')} />
        </Row>
      </Columns>
      {rows.map(({ fact, duplicateFact }) => (
        <Fragment key={fact.label}>
          <View accessible>
            <AppText variant="caption" color="textSecondary">
              {fact.label}
            </AppText>
            <Columns>
              <FactValue {...fact} />
              <FactValue {...duplicateFact} />
            </Columns>
          </View>
          <Divider />
        </Fragment>
      ))}
      <Button
        variant="text"
        icon="swap-horizontal"
        label={t('patients.merge.swap')}
        onPress={onSwap}
      />
    </Card>
  );
}

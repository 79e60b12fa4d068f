import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useListPatientsQuery,
  type Patient,
} from '../../services/api/generated';
import { useDisclosure } from '../../shared/hooks/useDisclosure';
import { AppText, Button, QueryView, SearchField } from '../common';
import { NewPatientSheet } from './NewPatientSheet';
import { PatientRow } from './PatientRow';

const RESULT_LIMIT = 6;

interface PatientSearchProps {
  autoFocus?: boolean;
  hasError?: boolean;
  onSelect(patient: Patient): void;
}

function SearchResults({
  query,
  onSelect,
}: { query: string } & Pick<PatientSearchProps, 'onSelect'>) {
  const { t } = useTranslation();
  const results = useListPatientsQuery({
    organisationId: useOrganisation().id,
    query,
    limit: RESULT_LIMIT,
  });
  // The previous results stay while the next ones load, so that the form does not jump.
  const currentData = results.isFetching ? results.data : results.currentData;
  return (
    <QueryView query={{ ...results, currentData }}>
      {({ items, nextCursor }) => (
        <>
          {items.map(patient => (
            <PatientRow
              key={patient.id}
              patient={patient}
              onPress={() => onSelect(patient)}
            />
          ))}
          {items.length === 0 && (
            <AppText color="textSecondary">{t('patients.noMatches')}</AppText>
          )}
          {nextCursor !== null && (
            <AppText color="textSecondary">{t('patients.moreMatches')}</AppText>
          )}
        </>
      )}
    </QueryView>
  );
}

/** Finds an existing patient, or adds one from the typed name or number. */
export function PatientSearch({ onSelect, ...fieldProps }: PatientSearchProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const newPatientSheet = useDisclosure();

  return (
    <>
      <SearchField
        {...fieldProps}
        placeholder={t('patients.search')}
        trailing={
          <Button
            variant="text"
            icon="add"
            label={t('common.new')}
            onPress={newPatientSheet.open}
          />
        }
        onSearch={setQuery}
      />
      {query !== '' && <SearchResults query={query} onSelect={onSelect} />}
      {newPatientSheet.isOpen && (
        <NewPatientSheet
          query={query}
          onSaved={onSelect}
          onClose={newPatientSheet.close}
        />
      )}
    </>
  );
}

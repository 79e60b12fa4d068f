import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PagedList,
  Screen,
  SearchField,
  Toolbar,
} from '../../components/common';
import { CaseRow } from '../../components/LabCase/CaseRow';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListLabCasesPages } from '../../services/api/generatedPages';

/** The cases of every status, the newest first. */
export function CaseSearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { id: organisationId, type } = useOrganisation();
  const cases = useListLabCasesPages({
    organisationId,
    query,
  });
  return (
    <Screen title={t('cases.find')}>
      <Toolbar>
        <SearchField
          placeholder={
            type === 'clinic' ? t('cases.search') : t('cases.board.search')
          }
          autoFocus
          onSearch={setQuery}
        />
      </Toolbar>
      <PagedList
        isDense
        query={cases}
        renderItem={labCase => <CaseRow labCase={labCase} />}
        emptyState={{
          icon: 'search-outline',
          message: query ? t('common.noMatches') : t('cases.noCases'),
        }}
      />
    </Screen>
  );
}

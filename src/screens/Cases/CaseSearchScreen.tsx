import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PagedList,
  Screen,
  SearchField,
  Toolbar,
} from '../../components/common';
import { CaseCard } from '../../components/LabCase/CaseCard';
import { useOrganisation } from '../../contexts/SessionContext';
import { useListLabCasesPages } from '../../services/api/generatedPages';

/** The cases of every status, the newest first. */
export function CaseSearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const cases = useListLabCasesPages({
    organisationId: useOrganisation().id,
    query,
  });
  return (
    <Screen title={t('cases.find')}>
      <Toolbar>
        <SearchField
          placeholder={t('cases.search')}
          autoFocus
          onSearch={setQuery}
        />
      </Toolbar>
      <PagedList
        query={cases}
        renderItem={labCase => <CaseCard labCase={labCase} />}
        emptyState={{
          icon: 'search-outline',
          message: query ? t('common.noMatches') : t('cases.noCases'),
        }}
      />
    </Screen>
  );
}

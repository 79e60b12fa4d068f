import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { ListedPartner, PartnerType } from '../../services/api/generated';
import { useListPartnersPages } from '../../services/api/generatedPages';
import { PagedList, SearchField, Toolbar, type ButtonProps } from '../common';

interface PartnerListProps {
  type: PartnerType;
  emptyAction?: ButtonProps;
  renderPartner(partner: ListedPartner): ReactElement;
}

/** The searchable list of the partners that the clinic can choose, recent ones first. */
export function PartnerList({
  type,
  emptyAction,
  renderPartner,
}: PartnerListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const partners = useListPartnersPages({
    organisationId: useOrganisation().id,
    type,
    query,
  });

  function getSectionTitle({ isRecent }: ListedPartner): string {
    return isRecent ? t('partners.recent') : t('partners.others');
  }

  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('partners.search')} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        query={partners}
        emptyState={{
          icon: 'search-outline',
          message: query ? t('common.noMatches') : t(`partners.empty.${type}`),
          action: emptyAction,
        }}
        renderItem={renderPartner}
        getSectionTitle={
          partners.items?.[0]?.isRecent ? getSectionTitle : undefined
        }
      />
    </>
  );
}

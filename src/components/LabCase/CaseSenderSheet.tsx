import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrganisation } from '../../contexts/SessionContext';
import type { CaseSender } from '../../services/api/generated';
import { useListCaseSendersPages } from '../../services/api/generatedPages';
import {
  BottomSheet,
  ListRow,
  PagedList,
  SearchField,
  Toolbar,
} from '../common';

interface CaseSenderSheetProps {
  selectedId: string | undefined;
  /** Called with undefined for all clinics. */
  onSelect(sender: CaseSender | undefined): void;
  onClose(): void;
}

/** Selects one of a provider's clinics or customers, or all of them, and closes. */
export function CaseSenderSheet({
  selectedId,
  onSelect,
  onClose,
}: CaseSenderSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const senders = useListCaseSendersPages({
    organisationId: useOrganisation().id,
    query,
  });

  function renderOption(sender?: CaseSender) {
    return (
      <ListRow
        title={sender?.name ?? t('cases.board.allClinics')}
        subtitle={sender?.isCustomer ? t('customers.notJoined') : undefined}
        isSelected={sender?.id === selectedId}
        onPress={() => {
          onClose();
          onSelect(sender);
        }}
      />
    );
  }

  return (
    <BottomSheet title={t('cases.board.clinic')} hasList onClose={onClose}>
      <Toolbar>
        <SearchField placeholder={t('common.search')} onSearch={setQuery} />
      </Toolbar>
      <PagedList
        query={senders}
        header={query ? undefined : renderOption()}
        renderItem={sender => renderOption(sender)}
        emptyState={{
          icon: 'search-outline',
          message: query ? t('common.noMatches') : t('cases.board.noClinics'),
        }}
      />
    </BottomSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, PagedList, Toolbar } from '../../../components/common';
import { useOrganisation } from '../../../contexts/SessionContext';
import type { ListDueInstalmentsApiArg } from '../../../services/api/generated';
import { useListDueInstalmentsPages } from '../../../services/api/generatedPages';
import { DueInstalmentRow } from './DueInstalmentRow';

export function InstalmentsSection() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ListDueInstalmentsApiArg['status']>();
  const instalments = useListDueInstalmentsPages({
    organisationId: useOrganisation().id,
    status,
  });
  const statusOptions = [
    { value: 'overdue', label: t('instalments.overdue') },
    { value: 'upcoming', label: t('instalments.upcoming') },
  ] as const;
  return (
    <>
      <Toolbar>
        <FilterChips
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <PagedList
        query={instalments}
        isDense
        renderItem={instalment => <DueInstalmentRow instalment={instalment} />}
        emptyState={{
          icon: 'calendar-outline',
          message:
            status === 'overdue'
              ? t('instalments.noneOverdue')
              : t('instalments.noneDue'),
        }}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FilterChips,
  PagedList,
  Screen,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import type { AuditCategory, AuditEntry } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { useListAuditEntriesPages } from '../../services/api/generatedPages';
import { formatDate, getLocalDate, getToday } from '../../utils/dates';
import { AuditEntryRow } from './components/AuditEntryRow';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { id: organisationId, name, type, timeZone } = useOrganisation();
  const [category, setCategory] = useState<AuditCategory>();
  const entriesQuery = useListAuditEntriesPages({
    organisationId,
    category,
  });

  function formatEntryDay({ createdAt }: AuditEntry): string {
    const date = getLocalDate(createdAt, timeZone);
    return date === getToday(timeZone) ? t('common.today') : formatDate(date);
  }

  return (
    <Screen title={t('auditLog.title')} subtitle={name}>
      {type === 'clinic' && (
        <Toolbar>
          <FilterChips
            options={enumValues.AuditCategory.map(value => ({
              value,
              label: t(`auditLog.categories.${value}`),
            }))}
            value={category}
            onChange={setCategory}
          />
        </Toolbar>
      )}
      <PagedList
        query={entriesQuery}
        isDense
        renderItem={entry => <AuditEntryRow entry={entry} />}
        getSectionTitle={formatEntryDay}
        emptyState={{
          icon: 'shield-checkmark-outline',
          message: t('auditLog.empty'),
        }}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  PagedList,
  Screen,
  SectionTitle,
  Toolbar,
} from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  api,
  type AuditCategory,
  type AuditEntry,
} from '../../services/api/generated';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { spacing } from '../../styles';
import { formatDate, getLocalDate, getToday } from '../../utils/dates';
import { AuditEntryCard } from './components/AuditEntryCard';

const CATEGORIES: AuditCategory[] = ['patients', 'money', 'team', 'data'];

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { id: organisationId, name, type, timeZone } = useOrganisation();
  const [category, setCategory] = useState<AuditCategory>();
  const entriesQuery = usePagedQuery(api.endpoints.listAuditEntries, {
    organisationId,
    category,
  });

  function renderEntry(
    entry: AuditEntry,
    previousEntry: AuditEntry | undefined,
  ) {
    const date = getLocalDate(entry.createdAt, timeZone);
    const startsDay =
      !previousEntry ||
      getLocalDate(previousEntry.createdAt, timeZone) !== date;
    return (
      <View style={styles.entry}>
        {startsDay && (
          <SectionTitle
            title={
              date === getToday(timeZone) ? t('common.today') : formatDate(date)
            }
          />
        )}
        <AuditEntryCard entry={entry} />
      </View>
    );
  }

  return (
    <Screen title={t('auditLog.title')} subtitle={name}>
      {type === 'clinic' && (
        <Toolbar>
          <ChipGroup
            isScrollable
            options={[
              { value: undefined, label: t('common.all') },
              ...CATEGORIES.map(value => ({
                value,
                label: t(`auditLog.categories.${value}`),
              })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </Toolbar>
      )}
      <PagedList
        query={entriesQuery}
        renderItem={renderEntry}
        emptyState={{
          icon: 'shield-checkmark-outline',
          message: t('auditLog.empty'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
});

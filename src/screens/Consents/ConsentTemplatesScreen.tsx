import { useTranslation } from 'react-i18next';
import { QueryView, Screen, VirtualList } from '../../components/common';
import { useOrganisation } from '../../contexts/SessionContext';
import {
  useListConsentTemplatesQuery,
  type ConsentTemplate,
} from '../../services/api/generated';
import { useSelectedItem } from '../../shared/hooks/useSelectedItem';
import { ConsentTemplateRow } from './components/ConsentTemplateRow';
import { ConsentTemplateSheet } from './components/ConsentTemplateSheet';

export function ConsentTemplatesScreen() {
  const { t } = useTranslation();
  const { id: organisationId, name } = useOrganisation();
  const templatesQuery = useListConsentTemplatesQuery({ organisationId });
  const [editedTemplate, setEditedTemplate] = useSelectedItem<
    Partial<ConsentTemplate>
  >(templatesQuery.currentData?.items, 'id');

  return (
    <Screen title={t('consents.templates.title')} subtitle={name}>
      <QueryView query={templatesQuery}>
        {({ items }) => (
          <VirtualList
            isDense
            hasStatelessRows
            items={items}
            renderItem={template => (
              <ConsentTemplateRow
                template={template}
                onPress={() => setEditedTemplate(template)}
              />
            )}
            emptyState={{
              icon: 'document-text-outline',
              message: t('consents.templates.empty'),
            }}
            mainAction={{
              label: t('consents.templates.add'),
              onPress: () => setEditedTemplate({}),
            }}
            onRefresh={templatesQuery.refetch}
          />
        )}
      </QueryView>
      {editedTemplate && (
        <ConsentTemplateSheet
          template={editedTemplate}
          onClose={() => setEditedTemplate(undefined)}
        />
      )}
    </Screen>
  );
}

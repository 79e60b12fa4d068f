import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  EmptyState,
  InlineQueryView,
  LoadingState,
} from '../../../components/common';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import {
  useListConsentTemplatesQuery,
  type ConsentTemplate,
} from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { ConsentTemplateRow } from './ConsentTemplateRow';
import { ConsentTemplateSheet } from './ConsentTemplateSheet';

interface TemplatePickerSheetProps {
  patientId: string;
  onClose(): void;
}

export function TemplatePickerSheet({
  patientId,
  onClose,
}: TemplatePickerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission('operations.manage');
  const newTemplateSheet = useDisclosure();
  const templatesQuery = useListConsentTemplatesQuery({
    organisationId: useOrganisation().id,
  });

  function openTemplate({ id }: ConsentTemplate) {
    onClose();
    navigation.navigate('SignConsent', { patientId, templateId: id });
  }

  return (
    <BottomSheet title={t('consents.chooseTemplate')} onClose={onClose}>
      {templatesQuery.isLoading && <LoadingState />}
      <InlineQueryView
        query={templatesQuery}
        errorMessage={t('consents.templates.unavailable')}
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="document-text-outline"
              message={
                canEdit
                  ? t('consents.templates.empty')
                  : t('consents.templates.askOwner')
              }
              action={
                canEdit && {
                  label: t('consents.templates.add'),
                  onPress: newTemplateSheet.open,
                }
              }
            />
          ) : (
            items.map(template => (
              <ConsentTemplateRow
                key={template.id}
                template={template}
                onPress={() => openTemplate(template)}
              />
            ))
          )
        }
      </InlineQueryView>
      {newTemplateSheet.isOpen && (
        <ConsentTemplateSheet template={{}} onClose={newTemplateSheet.close} />
      )}
    </BottomSheet>
  );
}

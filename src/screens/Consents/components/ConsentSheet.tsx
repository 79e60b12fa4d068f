import { useTranslation } from 'react-i18next';
import {
  AppText,
  BottomSheet,
  Button,
  DeleteRow,
  InfoRow,
  InlineQueryView,
  LoadingState,
} from '../../../components/common';
import { getConsentFileName } from '../../../components/Consent/ConsentsCard';
import { SignatureImage } from '../../../components/Consent/SignatureImage';
import { useShareDownload } from '../../../components/File/useShareDownload';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import { buildApiPath } from '../../../services/api/buildApiPath';
import {
  useDeleteConsentMutation,
  useGetConsentQuery,
  type Consent,
} from '../../../services/api/generated';
import { formatInstantDate, formatInstantTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

interface ConsentSheetProps {
  consent: Consent;
  onClose(): void;
}

export function ConsentSheet({ consent, onClose }: ConsentSheetProps) {
  const { t } = useTranslation();
  const { id: organisationId, timeZone } = useOrganisation();
  const canDelete = usePermission('organisation.administer');
  const shareDownload = useShareDownload();
  const [deleteConsent] = useDeleteConsentMutation();
  const { id, patientId, title, signerName, signerRole, signedAt } = consent;
  const consentKey = { organisationId, id: patientId, consentId: id };
  const consentQuery = useGetConsentQuery(consentKey);

  function sharePdf() {
    return shareDownload({
      path: buildApiPath('downloadConsentPdf', consentKey),
      fileName: getConsentFileName(consent, timeZone),
    });
  }

  return (
    <BottomSheet
      title={title}
      footer={
        <Button
          icon="share-outline"
          label={t('estimates.sharePdf')}
          onPress={sharePdf}
        />
      }
      onClose={onClose}
    >
      {consentQuery.isLoading && <LoadingState />}
      <InlineQueryView
        query={consentQuery}
        errorMessage={t('consents.textUnavailable')}
      >
        {({ text, signature }) => (
          <>
            <AppText>{text}</AppText>
            <SignatureImage path={signature} />
          </>
        )}
      </InlineQueryView>
      <InfoRow
        icon="person-outline"
        label={t(`consents.signerRoles.${signerRole}`)}
        value={signerName}
      />
      <InfoRow
        icon="time-outline"
        label={t('consents.signedAt')}
        value={joinDetails(
          formatInstantDate(signedAt, timeZone),
          formatInstantTime(signedAt, timeZone),
        )}
      />
      {canDelete && (
        <DeleteRow
          title={t('consents.delete')}
          message={t('consents.deleteMessage', { title, signerName })}
          successMessage={t('consents.deleted')}
          onDelete={() => deleteConsent(consentKey).unwrap().then(onClose)}
        />
      )}
    </BottomSheet>
  );
}

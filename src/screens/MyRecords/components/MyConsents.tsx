import { useTranslation } from 'react-i18next';
import { InlineQueryView } from '../../../components/common';
import {
  ConsentsCard,
  getConsentFileName,
} from '../../../components/Consent/ConsentsCard';
import { useShareDownload } from '../../../components/File/useShareDownload';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { Consent, MyRecord } from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';

interface MyConsentsProps {
  record: MyRecord;
  consentsQuery: QueryResult<{ items: Consent[] }>;
}

/** Renders nothing until a consent has been signed. */
export function MyConsents({
  record: { id, clinic },
  consentsQuery,
}: MyConsentsProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();

  function sharePdf(consent: Consent) {
    return shareDownload({
      path: buildApiPath('downloadMyConsentPdf', { id, consentId: consent.id }),
      fileName: getConsentFileName(consent, clinic.timeZone),
    });
  }

  return (
    <InlineQueryView
      query={consentsQuery}
      errorMessage={t('consents.unavailable')}
    >
      {({ items }) =>
        items.length > 0 && (
          <ConsentsCard
            consents={items}
            timeZone={clinic.timeZone}
            onPressConsent={sharePdf}
          />
        )
      }
    </InlineQueryView>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineQueryView } from '../../../components/common';
import { ConsentsCard } from '../../../components/Consent/ConsentsCard';
import {
  useOrganisation,
  usePermission,
} from '../../../contexts/SessionContext';
import type { Consent } from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { ConsentSheet } from './ConsentSheet';
import { TemplatePickerSheet } from './TemplatePickerSheet';

interface PatientConsentsProps {
  patientId: string;
  consentsQuery: QueryResult<{ items: Consent[] }>;
}

/** The consents section of the Health File tab. */
export function PatientConsents({
  patientId,
  consentsQuery,
}: PatientConsentsProps) {
  const { t } = useTranslation();
  const { timeZone } = useOrganisation();
  const canWrite = usePermission('records.write');
  const pickerSheet = useDisclosure();
  const [openConsent, setOpenConsent] = useState<Consent>();

  return (
    <>
      <InlineQueryView
        query={consentsQuery}
        errorMessage={t('consents.unavailable')}
      >
        {({ items }) => (
          <ConsentsCard
            consents={items}
            timeZone={timeZone}
            onPressConsent={setOpenConsent}
          >
            {canWrite && (
              <Button
                variant="outline"
                icon="pencil-outline"
                label={t('consents.take')}
                onPress={pickerSheet.open}
              />
            )}
          </ConsentsCard>
        )}
      </InlineQueryView>
      {pickerSheet.isOpen && (
        <TemplatePickerSheet
          patientId={patientId}
          onClose={pickerSheet.close}
        />
      )}
      {openConsent && (
        <ConsentSheet
          consent={openConsent}
          onClose={() => setOpenConsent(undefined)}
        />
      )}
    </>
  );
}

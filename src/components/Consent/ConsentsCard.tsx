import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consent } from '../../services/api/generated';
import { formatInstantDate, getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText, Card, Icon, ListRow, Row } from '../common';

interface ConsentsCardProps extends PropsWithChildren {
  consents: Consent[];
  timeZone: string;
  onPressConsent(consent: Consent): unknown;
}

export function getConsentFileName(
  { signedAt }: Consent,
  timeZone: string,
): string {
  return `consent-${getLocalDate(signedAt, timeZone)}.pdf`;
}

export function ConsentsCard({
  consents,
  timeZone,
  onPressConsent,
  children,
}: ConsentsCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Icon name="document-text-outline" size={18} />
        <AppText role="heading" variant="value">
          {t('consents.title')}
        </AppText>
      </Row>
      {consents.length === 0 && (
        <AppText color="textSecondary">{t('consents.empty')}</AppText>
      )}
      {consents.map(consent => (
        <ListRow
          key={consent.id}
          title={consent.title}
          subtitle={joinDetails(
            consent.signerName,
            formatInstantDate(consent.signedAt, timeZone),
          )}
          hasChevron
          onPress={() => onPressConsent(consent)}
        />
      ))}
      {children}
    </Card>
  );
}

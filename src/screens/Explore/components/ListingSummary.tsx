import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  Divider,
  ExpandableText,
  InfoRow,
  Row,
  Touchable,
  type IconName,
} from '../../../components/common';
import type { ListingDetail } from '../../../services/api/generated';
import { useDirections } from '../../../shared/hooks/useDirections';
import { useLinks } from '../../../shared/hooks/useLinks';
import { layout, spacing } from '../../../styles';
import { formatPhoneNumber, isHotline } from '../../../utils/phone';
import { OpenBadge } from './OpenBadge';

interface ContactButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

function ContactButton({ icon, label, onPress }: ContactButtonProps) {
  return (
    <Touchable style={styles.contactButton} onPress={onPress}>
      <Avatar icon={icon} />
      <AppText variant="label" color="primary" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ListingSummary({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { callPhone, openWhatsApp } = useLinks();
  const openDirections = useDirections();
  const { name, description, address, city, phone } = listing;
  return (
    <Card>
      <Row>
        <AppText role="heading" variant="title" style={layout.fill}>
          {name}
        </AppText>
        <OpenBadge isOpen={listing.isOpen} />
      </Row>
      {description ? (
        <ExpandableText text={description} collapsedLineCount={4} />
      ) : null}
      <Divider />
      <InfoRow
        icon="location-outline"
        label={t('organisations.address')}
        value={address}
      />
      <InfoRow
        icon="business-outline"
        label={t('organisations.city')}
        value={city}
      />
      <InfoRow
        icon="call-outline"
        label={t('common.phone')}
        value={phone && formatPhoneNumber(phone)}
      />
      <Divider />
      <Row>
        {phone ? (
          <>
            <ContactButton
              icon="call-outline"
              label={t('common.call')}
              onPress={() => callPhone(phone)}
            />
            {!isHotline(phone) && (
              <ContactButton
                icon="logo-whatsapp"
                label={t('common.whatsApp')}
                onPress={() => openWhatsApp(phone)}
              />
            )}
          </>
        ) : null}
        <ContactButton
          icon="navigate-outline"
          label={t('common.directions')}
          onPress={() => openDirections(listing)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  contactButton: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});

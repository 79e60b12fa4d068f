import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../contexts/SessionContext';
import type { Patient, PatientLinkCode } from '../../services/api/generated';
import { useLinks } from '../../shared/hooks/useLinks';
import { colors, radii, spacing } from '../../styles';
import { formatInstantDate } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phone';
import { isolateLtr, joinDetails } from '../../utils/text';
import { AppText, BottomSheet, Button } from '../common';

interface LinkCodeSheetProps {
  patient: Patient;
  linkCode: PatientLinkCode;
  onClose(): void;
}

export function LinkCodeSheet({
  patient: { name, phone },
  linkCode,
  onClose,
}: LinkCodeSheetProps) {
  const { t } = useTranslation();
  const { name: clinicName, timeZone } = useOrganisation();
  const { openWhatsApp, shareText } = useLinks();
  const code = `${linkCode.code.slice(0, 5)}-${linkCode.code.slice(5)}`;
  const date = formatInstantDate(linkCode.expiresAt, timeZone);
  // The message omits the patient's name, because it can reach a wrong number.
  const message = t('patientLinks.invitationMessage', {
    clinicName,
    code,
    date,
  });

  return (
    <BottomSheet title={t('patientLinks.invite')} onClose={onClose}>
      <AppText variant="label" isCentered>
        {joinDetails(name, phone && formatPhoneNumber(phone))}
      </AppText>
      <View style={styles.code}>
        <AppText
          variant="display"
          color="primary"
          isCentered
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {isolateLtr(code)}
        </AppText>
      </View>
      <AppText color="textSecondary" isCentered>
        {t('patientLinks.codeHint', { date })}
      </AppText>
      {phone !== null && (
        <Button
          icon="logo-whatsapp"
          label={t('patientLinks.sendWhatsApp')}
          onPress={() => openWhatsApp(phone, message)}
        />
      )}
      <Button
        variant="outline"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => shareText(message)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTint,
  },
});

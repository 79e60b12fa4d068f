import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Columns,
  Divider,
  ProgressBar,
  Row,
  StatusBadge,
} from '../../../components/common';
import { Portrait } from '../../../components/PublicPage/Portrait';
import { useAccount } from '../../../contexts/SessionContext';
import type { DentistProfile } from '../../../services/api/generated';
import { layout, spacing } from '../../../styles';
import { joinDetails } from '../../../utils/text';
import { getOwnPhoto } from './ownPhoto';
import { listProfileSteps } from './profileSteps';

export function ProfileSummary({ profile }: { profile: DentistProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const { photoFileId, skills, published } = profile;
  const steps = listProfileSteps(profile);
  const nextStep = steps.find(step => !step.isDone);
  const fraction = steps.filter(step => step.isDone).length / steps.length;
  return (
    <Card>
      <Row style={styles.heading}>
        <Portrait
          name={displayName}
          photoPath={photoFileId && getOwnPhoto(photoFileId).path}
          size={56}
        />
        <View style={styles.identity}>
          <AppText variant="heading">{displayName}</AppText>
          <Row>
            <StatusBadge
              tone={published ? 'success' : 'neutral'}
              label={
                published ? t('publicPage.published') : t('publicPage.draft')
              }
            />
          </Row>
        </View>
      </Row>
      {skills.length > 0 && (
        <AppText variant="badge" color="primary" numberOfLines={2}>
          {joinDetails(...skills)}
        </AppText>
      )}
      <Divider />
      <View>
        <Row>
          <View style={layout.fill}>
            <ProgressBar
              label={t('publicPage.completion')}
              fraction={fraction}
            />
          </View>
          <AppText variant="value">
            {t('common.percent', { percent: fraction * 100 })}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {nextStep
            ? t(`publicPage.steps.${nextStep.name}`)
            : t('publicPage.complete')}
        </AppText>
      </View>
      <Columns>
        <Button
          variant="outline"
          icon="eye-outline"
          label={t('publicPage.preview')}
          onPress={() => navigation.navigate('PagePreview')}
        />
        <Button
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('DentistProfileForm')}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  identity: { flex: 1, gap: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Columns,
  InfoRow,
  SectionTitle,
} from '../../../components/common';
import { ApiImage } from '../../../components/File/ApiImage';
import { useDevice } from '../../../contexts/DeviceContext';
import type { ProfileCase } from '../../../services/api/generated';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useSelectedItem } from '../../../shared/hooks/useSelectedItem';
import { radii } from '../../../styles';
import { formatInstantDate } from '../../../utils/dates';
import { getOwnPhoto } from './ownPhoto';
import { ProfileCaseSheet } from './ProfileCaseSheet';

function CasePhoto({ label, fileId }: { label: string; fileId: string }) {
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <ApiImage
        path={getOwnPhoto(fileId).path}
        variant="thumbnail"
        style={styles.photo}
      />
    </View>
  );
}

export function ProfileCaseList({ cases }: { cases: ProfileCase[] }) {
  const { t } = useTranslation();
  const { timeZone } = useDevice().region;
  const [editedCase, setEditedCase] = useSelectedItem(cases, 'id');
  const newCaseSheet = useDisclosure();
  return (
    <>
      <SectionTitle title={t('publicPage.cases.title')} />
      {cases.length === 0 && <AppText>{t('publicPage.cases.empty')}</AppText>}
      <Button
        variant="outline"
        icon="add"
        label={t('publicPage.cases.add')}
        onPress={newCaseSheet.open}
      />
      {cases.map(profileCase => (
        <Card key={profileCase.id} onPress={() => setEditedCase(profileCase)}>
          <AppText variant="value">{profileCase.caption}</AppText>
          <Columns>
            <CasePhoto
              label={t('publicPage.cases.before')}
              fileId={profileCase.beforeFileId}
            />
            <CasePhoto
              label={t('publicPage.cases.after')}
              fileId={profileCase.afterFileId}
            />
          </Columns>
          <InfoRow
            icon="shield-checkmark-outline"
            label={t('publicPage.cases.consentConfirmed')}
            value={formatInstantDate(profileCase.consentConfirmedAt, timeZone)}
          />
        </Card>
      ))}
      {newCaseSheet.isOpen && <ProfileCaseSheet onClose={newCaseSheet.close} />}
      {editedCase && (
        <ProfileCaseSheet
          profileCase={editedCase}
          onClose={() => setEditedCase(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.control },
});

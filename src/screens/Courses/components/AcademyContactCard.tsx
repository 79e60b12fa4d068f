import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '../../../components/common';
import { ContactButtons } from '../../../components/Contact/ContactButtons';
import type { CourseListing } from '../../../services/api/generated';

export function AcademyContactCard({ course }: { course: CourseListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { academyId, academyName, academyPhone } = course;
  return (
    <Card>
      <ListRow
        leading={<Avatar icon="school-outline" />}
        title={academyName}
        subtitle={t('academy.contactHint')}
        hasChevron
        onPress={() => navigation.navigate('Listing', { id: academyId })}
      />
      {academyPhone !== null && <ContactButtons phone={academyPhone} />}
    </Card>
  );
}

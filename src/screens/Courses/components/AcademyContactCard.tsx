import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '../../../components/common';
import { ContactButtons } from '../../../components/Contact/ContactButtons';
import type { CourseListing } from '../../../services/api/generated';
import { useDirections } from '../../../shared/hooks/useDirections';
import { joinDetails } from '../../../utils/text';

/** An unpublished academy has no listing to open, so the card shows its address itself. */
export function AcademyContactCard({ course }: { course: CourseListing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const {
    academyId,
    academyPhone,
    academyAddress: address,
    city,
    isAcademyPublished,
  } = course;
  return (
    <Card>
      <ListRow
        leading={<Avatar icon="school-outline" />}
        title={course.academyName}
        subtitle={t('academy.contactHint')}
        hasChevron={isAcademyPublished}
        onPress={
          isAcademyPublished
            ? () => navigation.navigate('Listing', { id: academyId })
            : undefined
        }
      />
      {!isAcademyPublished && (
        <ListRow
          icon="navigate-outline"
          title={t('common.directions')}
          subtitle={joinDetails(address, city)}
          onPress={() =>
            openDirections({ address, city, lat: null, lng: null })
          }
        />
      )}
      {academyPhone !== null && <ContactButtons phone={academyPhone} />}
    </Card>
  );
}

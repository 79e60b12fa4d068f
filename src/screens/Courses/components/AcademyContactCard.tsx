import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow } from '../../../components/common';
import { ContactButtons } from '../../../components/Contact/ContactButtons';

export function AcademyContactCard({
  name,
  phone,
}: {
  name: string;
  phone: string;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<Avatar icon="school-outline" />}
        title={name}
        subtitle={t('academy.contactHint')}
      />
      <ContactButtons phone={phone} />
    </Card>
  );
}

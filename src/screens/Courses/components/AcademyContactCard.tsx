import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Columns,
  ListRow,
} from '../../../components/common';
import { useLinks } from '../../../shared/hooks/useLinks';

export function AcademyContactCard({
  name,
  phone,
}: {
  name: string;
  phone: string;
}) {
  const { t } = useTranslation();
  const { callPhone, openWhatsApp } = useLinks();
  return (
    <Card>
      <ListRow
        leading={<Avatar icon="school-outline" />}
        title={name}
        subtitle={t('academy.contactHint')}
      />
      <Columns>
        <Button
          variant="outline"
          icon="call-outline"
          label={t('common.call')}
          onPress={() => callPhone(phone)}
        />
        <Button
          variant="outline"
          icon="logo-whatsapp"
          label={t('common.whatsApp')}
          onPress={() => openWhatsApp(phone)}
        />
      </Columns>
    </Card>
  );
}

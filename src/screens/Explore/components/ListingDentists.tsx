import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionTitle } from '../../../components/common';
import { Portrait } from '../../../components/PublicPage/Portrait';
import { buildApiPath } from '../../../services/api/buildApiPath';
import type { ListingDentist } from '../../../services/api/generated';
import { joinDetails } from '../../../utils/text';

const MAX_SHOWN_SKILL_COUNT = 3;

export function ListingDentists({ dentists }: { dentists: ListingDentist[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (dentists.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('explore.dentists')} />
      <ListCard>
        {dentists.map(({ name, slug, url, skills, photoFileId }) => (
          <ListRow
            key={slug}
            leading={
              <Portrait
                name={name}
                photoPath={
                  photoFileId &&
                  buildApiPath('getPublicPagePhoto', {
                    slug,
                    fileId: photoFileId,
                  })
                }
                size={48}
              />
            }
            title={name}
            subtitle={joinDetails(...skills.slice(0, MAX_SHOWN_SKILL_COUNT))}
            maxLineCount={2}
            hasChevron
            onPress={() => navigation.navigate('DentistPage', { name, url })}
          />
        ))}
      </ListCard>
    </>
  );
}

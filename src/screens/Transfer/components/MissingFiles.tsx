import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/common';
import { getCountOptions } from './formatCount';

interface MissingFilesProps {
  count: number;
  /** The first of the files. */
  names: string[];
}

export function MissingFiles({ count, names }: MissingFilesProps) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        icon="warning-outline"
        message={t('dataExport.missing.message', getCountOptions(count))}
      />
      <SectionTitle title={t('dataExport.missing.title')} />
      <ListCard>
        {names.map((name, index) => (
          <ListRow key={index} icon="document-outline" title={name} />
        ))}
      </ListCard>
      {count > names.length && (
        <AppText color="textSecondary">
          {t('dataExport.missing.fullList')}
        </AppText>
      )}
    </>
  );
}

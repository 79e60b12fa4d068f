import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  FigureRow,
  ListCard,
  ListRow,
  QueryView,
  ScrollContent,
  SectionTitle,
  type IconName,
} from '../../../components/common';
import { formatFileSize } from '../../../components/File/attachment';
import { useShareDownload } from '../../../components/File/useShareDownload';
import type { ExportSummary } from '../../../services/api/generated';
import type { QueryResult } from '../../../services/api/queryStatus';
import { formatCount } from './formatCount';
import { MissingFiles } from './MissingFiles';

const CONTENT_ICONS = {
  patients: 'people-outline',
  appointments: 'calendar-outline',
  money: 'wallet-outline',
  cases: 'flask-outline',
  priceRequests: 'pricetags-outline',
  products: 'cube-outline',
  orders: 'cart-outline',
  courses: 'school-outline',
  profile: 'business-outline',
  account: 'person-outline',
  visits: 'calendar-outline',
  records: 'medkit-outline',
  professional: 'school-outline',
} satisfies Record<string, IconName>;

export type ExportContent = keyof typeof CONTENT_ICONS;

interface ExportViewProps {
  query: QueryResult<ExportSummary>;
  contents: ExportContent[];
  notice: string;
  download: { path: string; fileName: string };
}

export function ExportView({
  query,
  contents,
  notice,
  download,
}: ExportViewProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  return (
    <QueryView query={query}>
      {({
        recordCount,
        fileCount,
        estimatedSize,
        missingFileCount,
        missingFileNames,
      }) => (
        <>
          <ScrollContent>
            {missingFileCount > 0 && (
              <MissingFiles count={missingFileCount} names={missingFileNames} />
            )}
            <Card>
              <FigureRow
                figures={[
                  {
                    label: t('dataExport.recordCount'),
                    value: formatCount(recordCount),
                  },
                  {
                    label: t('dataExport.fileCount'),
                    value: formatCount(fileCount),
                  },
                ]}
              />
              <Divider />
              <AppText color="textSecondary">
                {t('dataExport.format', {
                  size: formatFileSize(estimatedSize),
                })}
              </AppText>
            </Card>
            <Banner tone="info" icon="lock-closed-outline" message={notice} />
            <SectionTitle title={t('dataExport.included')} />
            <ListCard>
              {contents.map(content => (
                <ListRow
                  key={content}
                  icon={CONTENT_ICONS[content]}
                  title={t(`dataExport.contents.${content}`)}
                />
              ))}
            </ListCard>
          </ScrollContent>
          <ActionBar>
            <Button
              label={t('dataExport.download')}
              icon="cloud-download-outline"
              onPress={() =>
                shareDownload({ ...download, estimatedBytes: estimatedSize })
              }
            />
          </ActionBar>
        </>
      )}
    </QueryView>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthFile } from '../../services/api/generated';
import { AppText, Card, Icon, Row } from '../common';
import type { Attachment } from '../File/attachment';
import { FileGrid } from '../File/FileGrid';
import { HealthSummary } from './HealthSummary';

interface HealthFileViewProps {
  healthFile: HealthFile;
  /** Returns the API path that serves the file to this user. */
  getFilePath(fileId: string): string;
  summaryFooter?: ReactNode;
  filesFooter?: ReactNode;
  onRemoveFile?(file: Attachment): unknown;
}

/** The cards of a health file. Without the optional props it is read-only. */
export function HealthFileView({
  healthFile,
  getFilePath,
  summaryFooter,
  filesFooter,
  onRemoveFile,
}: HealthFileViewProps) {
  const { t } = useTranslation();
  const files = healthFile.files.map(file => ({
    ...file,
    path: getFilePath(file.id),
  }));
  return (
    <>
      <Card>
        <HealthSummary healthFile={healthFile} />
        {summaryFooter}
      </Card>
      <Card>
        <Row>
          <Icon name="images-outline" size={18} />
          <AppText role="heading" variant="value">
            {t('healthFile.files')}
          </AppText>
        </Row>
        {files.length === 0 && (
          <AppText color="textSecondary">{t('healthFile.noFiles')}</AppText>
        )}
        <FileGrid files={files} onRemove={onRemoveFile} />
        {filesFooter}
      </Card>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { layout } from '../../styles';
import { AppText, ProgressBar, Row } from '../common';
import { formatFileSize } from './attachment';

export interface Transfer {
  fileName: string;
  transferredBytes: number;
  totalBytes?: number;
}

export function TransferProgress({
  fileName,
  transferredBytes,
  totalBytes,
}: Transfer) {
  const { t } = useTranslation();
  const fraction = totalBytes ? Math.min(1, transferredBytes / totalBytes) : 0;
  return (
    <>
      <Row>
        <AppText variant="label" numberOfLines={2} style={layout.fill}>
          {fileName}
        </AppText>
        <AppText color="textSecondary">
          {totalBytes || transferredBytes === 0
            ? t('common.percent', { percent: Math.floor(fraction * 100) })
            : formatFileSize(transferredBytes)}
        </AppText>
      </Row>
      <ProgressBar label={fileName} fraction={fraction} />
    </>
  );
}

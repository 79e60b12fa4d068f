import { useTranslation } from 'react-i18next';
import type { Locale } from '../../services/api/generated';
import { enumValues } from '../../services/api/generatedConstraints';
import { LANGUAGE_NAMES } from '../../utils/language/i18n';
import { OptionSheet } from '../common';
import { useShareDownload } from './useShareDownload';

interface SharePdfSheetProps {
  fileName: string;
  getPath(locale: Locale): string;
  onClose(): void;
}

/** Asks for the language, since the reader's can differ from the app's, and then shares the PDF. */
export function SharePdfSheet({
  fileName,
  getPath,
  onClose,
}: SharePdfSheetProps) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  return (
    <OptionSheet
      title={t('money.pdfLanguage')}
      options={enumValues.Locale.map(value => ({
        value,
        label: LANGUAGE_NAMES[value],
      }))}
      value={undefined}
      onChange={locale => shareDownload({ path: getPath(locale), fileName })}
      onClose={onClose}
    />
  );
}

// The parsing options of an import. Each is shown as a question until the server detects its value or the user selects one.
import type { Option } from '../../../components/common';
import type {
  ImportEncoding,
  ImportLayout,
  ImportOptions,
} from '../../../services/api/generated';
import { enumValues } from '../../../services/api/generatedConstraints';
import { formatDate } from '../../../utils/dates';
import { i18n } from '../../../utils/language/i18n';
import { isolateLtr } from '../../../utils/text';
import { formatCell } from './formatCell';

const ENCODING_NAMES: Record<ImportEncoding, string> = {
  'utf-8': 'UTF-8',
  'windows-1256': 'Windows-1256',
  'windows-1252': 'Windows-1252',
  macintosh: 'Mac Roman',
  'windows-1254': 'Windows-1254',
  'windows-1251': 'Windows-1251',
};

export interface Setting {
  title: string;
  /** Set while the import cannot start without an answer. */
  question?: string;
  value: string | undefined;
  options: (Option<string> & { changes: ImportOptions })[];
}

function getSheetSetting({ sheetNames, sheetIndex }: ImportLayout) {
  return (
    sheetNames.length > 1 && {
      title: i18n.t('imports.sheet'),
      value: String(sheetIndex),
      options: sheetNames.map((label, index) => ({
        value: String(index),
        label,
        changes: { sheetIndex: index },
      })),
    }
  );
}

function getEncodingSetting({ encoding, blocker }: ImportLayout) {
  const isInvalid = blocker === 'invalid_encoding';
  const options = enumValues.ImportEncoding.map(value => ({
    value,
    label: i18n.t(`imports.encoding.options.${value}`),
    description: ENCODING_NAMES[value],
    changes: { encoding: value },
  }));
  const name = options.find(option => option.value === encoding)?.description;
  return (
    encoding && {
      title: i18n.t('imports.encoding.title'),
      question: isInvalid
        ? i18n.t('imports.encoding.question', { name })
        : undefined,
      value: encoding,
      options: options.filter(
        option => !isInvalid || option.value !== encoding,
      ),
    }
  );
}

function getDateOrderSetting({
  dateOrder,
  ambiguousDate,
  blocker,
}: ImportLayout) {
  const isOpen = blocker === 'date_order_required';
  const question = ambiguousDate
    ? i18n.t('imports.dateOrder.question', {
        text: formatCell(ambiguousDate.text),
      })
    : i18n.t('imports.dateOrder.mixedQuestion');
  const readings = [
    ['day_first', ambiguousDate?.dayFirst],
    ['month_first', ambiguousDate?.monthFirst],
  ] as const;
  return (
    (isOpen || dateOrder) && {
      title: i18n.t('imports.dateOrder.title'),
      question: isOpen ? question : undefined,
      value: dateOrder,
      options: readings.map(([value, date]) => ({
        value,
        label: i18n.t(`imports.dateOrder.${value}`),
        description: date && formatDate(date),
        changes: { dateOrder: value },
      })),
    }
  );
}

function getSeparatorSetting({
  decimalSeparator,
  ambiguousNumber,
}: ImportLayout) {
  return (
    ambiguousNumber && {
      title: i18n.t('imports.separator.title'),
      question: decimalSeparator
        ? undefined
        : i18n.t('imports.separator.question', {
            text: formatCell(ambiguousNumber.text),
          }),
      value: decimalSeparator,
      options: enumValues.ImportDecimalSeparator.map(value => ({
        value,
        label: i18n.t(`imports.separator.${value}`),
        description: i18n.t('imports.separator.reading', {
          number: isolateLtr(ambiguousNumber[value]),
        }),
        changes: { decimalSeparator: value },
      })),
    }
  );
}

/** Lists the settings that apply to the file. */
export function listSettings(layout: ImportLayout): Setting[] {
  return [
    getSheetSetting,
    getEncodingSetting,
    getDateOrderSetting,
    getSeparatorSetting,
  ].flatMap<Setting>(getSetting => getSetting(layout) || []);
}

import type { Locale } from '../../shared/schemas.js';

export interface PdfField {
  label: string;
  value: string;
  isBold?: boolean;
}

export interface PdfTableContent {
  title?: string;
  /** A column without `width` takes the remaining space. */
  columns: { title: string; width?: number; isNumeric?: boolean }[];
  rows: string[][];
}

/** Every text of the document, translated and formatted. */
export interface PdfContent {
  locale: Locale;
  title: string;
  status: string;
  isVoid: boolean;
  clinicName: string;
  clinicDetails: string[];
  fields: PdfField[];
  lines: PdfTableContent;
  totals: PdfField[];
  payments: PdfTableContent;
  instalments: PdfTableContent;
}

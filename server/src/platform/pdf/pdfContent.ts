import type { Locale } from '../../shared/schemas.js';

export interface PdfField {
  label: string;
  value: string;
}

/** Labelled values side by side, such as the patient and the date. */
export interface PdfFieldsSection {
  type: 'fields';
  fields: PdfField[];
}

/** A table without rows is omitted, together with its title. */
export interface PdfTableSection {
  type: 'table';
  title?: string;
  /** A column without `width` takes the remaining space. */
  columns: { title: string; width?: number; isNumeric?: boolean }[];
  rows: string[][];
}

/** Labelled amounts, one under the other, at the end of a table. */
export interface PdfTotalsSection {
  type: 'totals';
  totals: (PdfField & { isBold?: boolean })[];
}

export interface PdfParagraphsSection {
  type: 'paragraphs';
  title?: string;
  paragraphs: string[];
}

export type PdfSection =
  PdfFieldsSection | PdfTableSection | PdfTotalsSection | PdfParagraphsSection;

/** The organisation that the letterhead names. `phone` is in E.164. */
export interface PdfIssuer {
  name: string;
  address: string;
  city: string;
  phone: string | null;
}

/** Every text of a document, translated and formatted. */
export interface PdfContent {
  locale: Locale;
  issuer: PdfIssuer;
  title: string;
  /** A status or a period, under the title. */
  subtitle?: string;
  /** Prints the subtitle large and in red. */
  isVoid?: boolean;
  sections: PdfSection[];
}

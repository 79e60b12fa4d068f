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

export interface PdfToothMark {
  /** In FDI notation. */
  tooth: number;
  type:
    | 'missing'
    | 'extraction'
    | 'filling'
    | 'decay'
    | 'crown'
    | 'bridge'
    | 'implant'
    | 'root_filling'
    | 'other';
  state: 'existing' | 'planned' | 'done';
  surfaces: ('M' | 'O' | 'I' | 'D' | 'B' | 'L')[];
}

/** Draws each dentition that has a mark, or the permanent one, above a legend. */
export interface PdfToothChartSection {
  type: 'toothChart';
  marks: PdfToothMark[];
  labels: Record<PdfToothMark['state'] | 'right' | 'left', string>;
}

/** A signature above the fields that name its signer and time. They stay on one page. */
export interface PdfSignatureSection {
  type: 'signature';
  /** SVG path data in a box of 600 by 300. */
  path: string;
  fields: PdfField[];
}

export type PdfSection =
  | PdfFieldsSection
  | PdfTableSection
  | PdfTotalsSection
  | PdfParagraphsSection
  | PdfToothChartSection
  | PdfSignatureSection;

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

import Big from 'big.js';
import type { Organisation } from '../../accounts/index.js';
import {
  PDF_AMOUNT_COLUMN,
  type PdfContent,
  type PdfFormat,
  type PdfSection,
} from '../../platform/index.js';
import { sumAmounts } from '../../shared/money.js';
import type { Locale } from '../../shared/schemas.js';
import type { ToothChart } from '../toothChart/toothChart.schemas.js';
import type { Estimate } from './estimates.schemas.js';

const ENGLISH_LABELS = {
  estimate: 'Treatment estimate',
  patient: 'Patient',
  date: 'Date',
  acceptedOn: 'Accepted on',
  phase: 'Phase',
  treatment: 'Treatment',
  tooth: 'Tooth',
  price: 'Price',
  subtotal: 'Subtotal',
  discount: 'Discount',
  total: 'Total',
  note: 'This is an estimate, not an invoice. Nothing is owed until work is invoiced.',
  statuses: {
    open: undefined,
    outdated: 'Out of date',
    accepted: 'Accepted',
    superseded: 'Replaced by a later estimate',
  },
  chart: {
    existing: 'Existing',
    planned: 'Planned',
    done: 'Done',
    right: "Patient's right",
    left: "Patient's left",
  },
};

const LABELS: Record<Locale, typeof ENGLISH_LABELS> = {
  en: ENGLISH_LABELS,
  ar: {
    estimate: 'عرض سعر العلاج',
    patient: 'المريض',
    date: 'التاريخ',
    acceptedOn: 'تاريخ القبول',
    phase: 'المرحلة',
    treatment: 'العلاج',
    tooth: 'السن',
    price: 'السعر',
    subtotal: 'المجموع',
    discount: 'الخصم',
    total: 'الإجمالي',
    note: 'هذا عرض سعر وليس فاتورة، ولا يستحق أي مبلغ قبل إصدار فاتورة بالعلاج.',
    statuses: {
      open: undefined,
      outdated: 'يحتاج إلى تحديث',
      accepted: 'مقبول',
      superseded: 'حل محله عرض أحدث',
    },
    chart: {
      existing: 'موجود',
      planned: 'مخطط له',
      done: 'تم',
      right: 'يمين المريض',
      left: 'يسار المريض',
    },
  },
};

interface EstimateSource {
  clinic: Organisation;
  patientName: string;
  estimate: Estimate;
  chart: ToothChart;
  locale: Locale;
  format: PdfFormat;
}

function buildFields({
  patientName,
  estimate: { createdAt, acceptedAt },
  locale,
  format,
}: EstimateSource): PdfSection {
  const labels = LABELS[locale];
  const fields = [
    { label: labels.patient, value: patientName },
    { label: labels.date, value: format.formatDate(createdAt) },
  ];
  if (acceptedAt) {
    fields.push({
      label: labels.acceptedOn,
      value: format.formatDate(acceptedAt),
    });
  }
  return { type: 'fields', fields };
}

function listPhases({ estimate: { lines }, locale }: EstimateSource) {
  return [...new Set(lines.map(line => line.phase))].map(phase => ({
    title: `${LABELS[locale].phase} ${phase}`,
    lines: lines.filter(line => line.phase === phase),
  }));
}

function buildPhaseTables(source: EstimateSource): PdfSection[] {
  const labels = LABELS[source.locale];
  const phases = listPhases(source);
  return phases.map(({ title, lines }) => ({
    type: 'table',
    title: phases.length > 1 ? title : undefined,
    columns: [
      { title: labels.treatment },
      { title: labels.tooth, width: 100 },
      { title: labels.price, ...PDF_AMOUNT_COLUMN },
    ],
    rows: lines.map(({ procedure, tooth, surfaces, price }) => [
      procedure,
      `${tooth ?? ''} ${surfaces.join('')}`.trim(),
      source.format.formatAmount(price),
    ]),
  }));
}

function buildTotals(source: EstimateSource): PdfSection {
  const { estimate, locale, format } = source;
  const { subtotal, discount, discountPercent, total } = estimate;
  const labels = LABELS[locale];
  const phaseTotals = listPhases(source).map(({ title, lines }) => ({
    label: title,
    value: format.formatAmount(sumAmounts(lines.map(line => line.price))),
  }));
  const discountTotals = [
    { label: labels.subtotal, value: format.formatAmount(subtotal) },
    {
      label: discountPercent
        ? `${labels.discount} ${discountPercent}%`
        : labels.discount,
      value: format.formatAmount(new Big(discount).neg()),
    },
  ];
  return {
    type: 'totals',
    totals: [
      ...(phaseTotals.length > 1 ? phaseTotals : []),
      ...(new Big(discount).gt(0) ? discountTotals : []),
      { label: labels.total, value: format.formatMoney(total), isBold: true },
    ],
  };
}

export function buildEstimatePdfContent(source: EstimateSource): PdfContent {
  const { clinic, estimate, chart, locale } = source;
  const labels = LABELS[locale];
  return {
    locale,
    issuer: clinic,
    title: labels.estimate,
    subtitle: labels.statuses[estimate.status],
    sections: [
      buildFields(source),
      { type: 'toothChart', marks: chart.marks, labels: labels.chart },
      ...buildPhaseTables(source),
      buildTotals(source),
      { type: 'paragraphs', paragraphs: [labels.note] },
    ],
  };
}

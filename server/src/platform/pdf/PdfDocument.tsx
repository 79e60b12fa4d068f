import {
  Document,
  Page,
  renderToBuffer,
  StyleSheet,
  Text,
  View,
} from '@react-pdf/renderer';
import type { PdfContent } from './pdfContent.js';
import { PdfTable } from './PdfTable.js';
import { PdfRow, PdfText, RtlPageContext } from './PdfText.js';
import { colors, FONT_FAMILIES, registerFonts } from './pdfTheme.js';

registerFonts();

function Letterhead({
  clinicName,
  clinicDetails,
  title,
  status,
  isVoid,
}: PdfContent) {
  return (
    <PdfRow style={styles.letterhead}>
      <View style={styles.fill}>
        <PdfText style={styles.clinicName}>{clinicName}</PdfText>
        {clinicDetails.map((detail, index) => (
          <PdfText key={index} style={styles.caption}>
            {detail}
          </PdfText>
        ))}
      </View>
      <View style={styles.heading}>
        <PdfText align="end" style={styles.title}>
          {title}
        </PdfText>
        <PdfText align="end" style={isVoid ? styles.voidStatus : styles.status}>
          {status}
        </PdfText>
      </View>
    </PdfRow>
  );
}

function Totals({ totals }: PdfContent) {
  return (
    <View wrap={false} style={styles.totals}>
      {totals.map(({ label, value, isBold }) => (
        <PdfRow key={label} style={isBold ? styles.bold : undefined}>
          <View style={styles.fill} />
          <PdfText style={styles.totalLabel}>{label}</PdfText>
          <PdfText align="right" style={styles.totalValue}>
            {value}
          </PdfText>
        </PdfRow>
      ))}
    </View>
  );
}

export async function renderPdfDocument(content: PdfContent): Promise<Buffer> {
  return renderToBuffer(
    <Document
      title={content.title}
      author={content.clinicName}
      creator="Cuspline"
      language={content.locale}
    >
      <Page size="A4" style={styles.page}>
        <RtlPageContext value={content.locale === 'ar'}>
          <Letterhead {...content} />
          <PdfRow style={styles.fields}>
            {content.fields.map(({ label, value }) => (
              <View key={label} style={styles.fill}>
                <PdfText style={styles.caption}>{label}</PdfText>
                <PdfText style={styles.bold}>{value}</PdfText>
              </View>
            ))}
          </PdfRow>
          <PdfTable {...content.lines} />
          <Totals {...content} />
          <PdfTable {...content.payments} />
          <PdfTable {...content.instalments} />
        </RtlPageContext>
        <Text
          fixed
          style={styles.pageNumber}
          render={({ pageNumber, totalPages }) =>
            `${pageNumber} / ${totalPages}`
          }
        />
      </Page>
    </Document>,
  );
}

const styles = StyleSheet.create({
  page: {
    padding: 40,
    paddingBottom: 56,
    color: colors.text,
    fontFamily: FONT_FAMILIES,
    fontSize: 10,
  },
  fill: { flex: 1 },
  bold: { fontSize: 11, fontWeight: 'bold' },
  caption: { color: colors.textSecondary, fontSize: 9 },
  letterhead: {
    gap: 16,
    paddingBottom: 10,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
  },
  clinicName: { color: colors.primary, fontSize: 18, fontWeight: 'bold' },
  heading: { width: 170 },
  title: { fontSize: 18, fontWeight: 'bold' },
  status: { color: colors.primary, fontSize: 11, fontWeight: 'bold' },
  voidStatus: { color: colors.danger, fontSize: 18, fontWeight: 'bold' },
  fields: { gap: 16, marginVertical: 14 },
  totals: { paddingTop: 8, paddingHorizontal: 8 },
  totalLabel: { width: 84 },
  totalValue: { width: 140 },
  pageNumber: {
    position: 'absolute',
    bottom: 24,
    left: 0,
    right: 0,
    color: colors.textSecondary,
    fontSize: 9,
    textAlign: 'center',
  },
});

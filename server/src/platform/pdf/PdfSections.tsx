import { Path, StyleSheet, Svg, View } from '@react-pdf/renderer';
import type {
  PdfFieldsSection,
  PdfParagraphsSection,
  PdfSection,
  PdfSignatureSection,
  PdfTotalsSection,
} from './pdfContent.js';
import { PdfTable } from './PdfTable.js';
import { PdfRow, PdfSectionTitle, PdfText } from './PdfText.js';
import { colors } from './pdfTheme.js';
import { PdfToothChart } from './toothChart/PdfToothChart.js';

function Fields({ fields }: PdfFieldsSection) {
  return (
    <PdfRow style={styles.fields}>
      {fields.map(({ label, value }, index) => (
        <View key={index} style={styles.fill}>
          <PdfText style={styles.caption}>{label}</PdfText>
          <PdfText style={styles.bold}>{value}</PdfText>
        </View>
      ))}
    </PdfRow>
  );
}

function Totals({ totals }: PdfTotalsSection) {
  return (
    <View wrap={false} style={styles.totals}>
      {totals.map(({ label, value, isBold }, index) => (
        <PdfRow key={index} style={isBold ? styles.bold : undefined}>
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

function Paragraphs({ title, paragraphs }: PdfParagraphsSection) {
  return (
    <>
      {title && <PdfSectionTitle title={title} align="auto" />}
      {paragraphs.map((paragraph, index) => (
        <PdfText key={index} align="auto" style={styles.paragraph}>
          {paragraph}
        </PdfText>
      ))}
    </>
  );
}

function Signature({ path, fields }: PdfSignatureSection) {
  return (
    <View wrap={false}>
      <PdfRow style={styles.signature}>
        <Svg width={200} height={100} viewBox="0 0 600 300">
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </PdfRow>
      <Fields type="fields" fields={fields} />
    </View>
  );
}

export function PdfSectionView({ section }: { section: PdfSection }) {
  switch (section.type) {
    case 'fields':
      return <Fields {...section} />;
    case 'table':
      return <PdfTable {...section} />;
    case 'totals':
      return <Totals {...section} />;
    case 'paragraphs':
      return <Paragraphs {...section} />;
    case 'toothChart':
      return <PdfToothChart {...section} />;
    case 'signature':
      return <Signature {...section} />;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bold: { fontSize: 11, fontWeight: 'bold' },
  caption: { color: colors.textSecondary, fontSize: 9 },
  fields: { gap: 16, marginVertical: 14 },
  totals: { paddingTop: 8, paddingHorizontal: 8 },
  totalLabel: { width: 110 },
  totalValue: { width: 140 },
  paragraph: { marginTop: 6 },
  signature: {
    marginTop: 20,
    borderBottomWidth: 0.5,
    borderBottomColor: colors.textSecondary,
  },
});

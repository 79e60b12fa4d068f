import {
  Document,
  Page,
  renderToBuffer,
  StyleSheet,
  Text,
  View,
} from '@react-pdf/renderer';
import { formatPhoneNumber } from '../../shared/phone.js';
import type { PdfContent } from './pdfContent.js';
import { PdfSectionView } from './PdfSections.js';
import { PdfRow, PdfText, RtlPageContext } from './PdfText.js';
import { colors, FONT_FAMILIES, registerFonts } from './pdfTheme.js';

registerFonts();

function Letterhead({ issuer, title, subtitle, isVoid }: PdfContent) {
  const phone = issuer.phone ? formatPhoneNumber(issuer.phone) : '';
  const details = [issuer.address, issuer.city, phone].filter(Boolean);
  return (
    <PdfRow style={styles.letterhead}>
      <View style={styles.fill}>
        <PdfText style={styles.issuerName}>{issuer.name}</PdfText>
        {details.map((detail, index) => (
          <PdfText key={index} style={styles.caption}>
            {detail}
          </PdfText>
        ))}
      </View>
      <View style={styles.heading}>
        <PdfText align="end" style={styles.title}>
          {title}
        </PdfText>
        {subtitle && (
          <PdfText
            align="end"
            style={isVoid ? styles.voidSubtitle : styles.subtitle}
          >
            {subtitle}
          </PdfText>
        )}
      </View>
    </PdfRow>
  );
}

export async function renderPdfDocument(content: PdfContent): Promise<Buffer> {
  return renderToBuffer(
    <Document
      title={content.title}
      author={content.issuer.name}
      creator="Cuspline"
      language={content.locale}
    >
      <Page size="A4" style={styles.page}>
        <RtlPageContext value={content.locale === 'ar'}>
          <Letterhead {...content} />
          {content.sections.map((section, index) => (
            <PdfSectionView key={index} section={section} />
          ))}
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
  caption: { color: colors.textSecondary, fontSize: 9 },
  letterhead: {
    gap: 16,
    paddingBottom: 10,
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
  },
  issuerName: { color: colors.primary, fontSize: 18, fontWeight: 'bold' },
  heading: { width: 200 },
  title: { fontSize: 18, fontWeight: 'bold' },
  subtitle: { color: colors.primary, fontSize: 11, fontWeight: 'bold' },
  voidSubtitle: { color: colors.danger, fontSize: 18, fontWeight: 'bold' },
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

import { StyleSheet, View } from '@react-pdf/renderer';
import type { PdfTableContent } from './pdfContent.js';
import { PdfRow, PdfText } from './PdfText.js';
import { colors } from './pdfTheme.js';

const HEADER_AND_FIRST_ROW_HEIGHT = 70;

interface TableRowProps {
  columns: PdfTableContent['columns'];
  cells: string[];
  isHeader?: boolean;
}

function TableRow({ columns, cells, isHeader }: TableRowProps) {
  return (
    <PdfRow fixed={isHeader} style={isHeader ? styles.header : styles.row}>
      {columns.map(({ title, width, isNumeric }, index) => (
        <View
          key={title}
          style={[styles.cell, width ? { width } : styles.flexibleCell]}
        >
          <PdfText align={isNumeric ? 'right' : 'start'}>
            {cells[index] ?? ''}
          </PdfText>
        </View>
      ))}
    </PdfRow>
  );
}

/** Repeats its header on each page, and renders nothing without rows. */
export function PdfTable({ title, columns, rows }: PdfTableContent) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      {title && (
        <View minPresenceAhead={HEADER_AND_FIRST_ROW_HEIGHT} wrap={false}>
          <PdfText style={styles.title}>{title}</PdfText>
        </View>
      )}
      <View>
        <TableRow
          isHeader
          columns={columns}
          cells={columns.map(column => column.title)}
        />
        {rows.map((cells, index) => (
          <TableRow key={index} columns={columns} cells={cells} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 14, marginBottom: 2, fontSize: 12, fontWeight: 'bold' },
  header: {
    backgroundColor: colors.tint,
    color: colors.primary,
    fontWeight: 'bold',
  },
  row: { borderBottomWidth: 0.5, borderBottomColor: colors.border },
  cell: { paddingVertical: 2, paddingHorizontal: 8 },
  flexibleCell: { flex: 1 },
});

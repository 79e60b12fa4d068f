import { StyleSheet, View } from '@react-pdf/renderer';
import type { PdfTableSection } from './pdfContent.js';
import { PdfRow, PdfSectionTitle, PdfText } from './PdfText.js';
import { colors } from './pdfTheme.js';

interface TableRowProps {
  columns: PdfTableSection['columns'];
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
export function PdfTable({ title, columns, rows }: PdfTableSection) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      {title && <PdfSectionTitle title={title} />}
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
  header: {
    backgroundColor: colors.tint,
    color: colors.primary,
    fontWeight: 'bold',
  },
  row: { borderBottomWidth: 0.5, borderBottomColor: colors.border },
  cell: { paddingVertical: 2, paddingHorizontal: 8 },
  flexibleCell: { flex: 1 },
});

import { expect, it } from 'vitest';
import { renderPdfDocument } from '../../../src/platform/pdf/PdfDocument.js';
import { listFontFamilies } from '../../../src/platform/pdf/pdfTheme.js';

async function listEmbeddedScriptFonts(name) {
  const pdf = await renderPdfDocument({
    locale: 'en',
    title: 'Invoice 1',
    issuer: { name, address: '', city: '', phone: null },
    sections: [],
  });
  return [
    ...new Set(pdf.toString('latin1').match(/Noto(Sans|Serif)[A-Z][a-z]+/g)),
  ];
}

it.each([
  ['प्रिया शर्मा', 'NotoSansDevanagari'],
  ['সৌমিত্র চট্টোপাধ্যায়', 'NotoSerifBengali'],
  ['கௌரி வெங்கடேசன்', 'NotoSansTamil'],
])('prints %s in %s', async (name, expectedFont) => {
  expect(await listEmbeddedScriptFonts(name)).toEqual([expectedFont]);
});

it('loads no script font for Latin and Arabic text', () => {
  expect(listFontFamilies('Mona منى')).toEqual(['Cairo', 'DejaVu Sans']);
});

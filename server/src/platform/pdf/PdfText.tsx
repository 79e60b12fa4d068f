import { Text, View, type Styles, type ViewProps } from '@react-pdf/renderer';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { listFontFamilies } from './pdfTheme.js';

type Style = Styles[string];

const STARTS_WITH_RTL_LETTER =
  /^\P{L}*(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}]/u;
// react-pdf draws direction controls as boxes, and misplaces the letters around Arabic vowel marks.
const OMITTED_CHARACTERS = /\p{Cf}|[\u064b-\u065f]|\u0670/gu;
// No font has these letters, and react-pdf would print unrelated Latin characters for them.
const UNSUPPORTED_LETTERS =
  /(?![\p{scx=Latin}\p{scx=Arabic}\p{scx=Cyrillic}\p{scx=Greek}\p{scx=Hebrew}\p{scx=Armenian}\p{scx=Georgian}\p{scx=Tifinagh}\p{scx=Devanagari}\p{scx=Bengali}\p{scx=Tamil}\p{scx=Common}])\p{L}\p{M}*/gu;

function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(OMITTED_CHARACTERS, '')
    .replace(UNSUPPORTED_LETTERS, '\ufffd')
    .replace(/[\s\p{Cc}]+/gu, ' ');
}

const MIN_HEIGHT_BELOW_TITLE = 70;

export const RtlPageContext = createContext(false);

interface PdfTextProps {
  children: string;
  /** `start` and `end` follow the reading direction of the page, and `auto` that of the text. Amounts use `right`, so that their digits line up. */
  align?: 'start' | 'end' | 'auto' | 'right';
  style?: Style;
}

/** A paragraph that takes its direction from its first letter, so that amounts and names in either script keep their order. */
export function PdfText({
  children,
  align = 'start',
  style = {},
}: PdfTextProps) {
  const isRtlPage = useContext(RtlPageContext);
  const text = normalizeText(children);
  const direction = STARTS_WITH_RTL_LETTER.test(text) ? 'rtl' : 'ltr';
  const isLeftAligned =
    align === 'auto'
      ? direction === 'ltr'
      : align === (isRtlPage ? 'end' : 'start');
  return (
    <Text
      style={[
        {
          direction,
          textAlign: isLeftAligned ? 'left' : 'right',
          fontFamily: listFontFamilies(text),
          fontFeatureSettings: { kern: false },
        },
        style,
      ]}
    >
      {text}
    </Text>
  );
}

/** Lays out its children in the reading direction of the page, and never splits across pages. */
export function PdfRow({
  style = {},
  ...props
}: PropsWithChildren<Pick<ViewProps, 'fixed'> & { style?: Style }>) {
  const flexDirection = useContext(RtlPageContext) ? 'row-reverse' : 'row';
  return <View wrap={false} style={[{ flexDirection }, style]} {...props} />;
}

/** Moves to the next page unless the start of its section fits below it. */
export function PdfSectionTitle({
  title,
  align,
}: { title: string } & Pick<PdfTextProps, 'align'>) {
  return (
    <View minPresenceAhead={MIN_HEIGHT_BELOW_TITLE} wrap={false}>
      <PdfText
        align={align}
        style={{
          marginTop: 14,
          marginBottom: 2,
          fontSize: 12,
          fontWeight: 'bold',
        }}
      >
        {title}
      </PdfText>
    </View>
  );
}

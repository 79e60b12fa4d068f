import {
  getTextDirection,
  isForeignText,
  isolateForeignText,
  joinDetails,
  matchesSearch,
  shortenName,
} from '../../src/utils/text';

describe('shortenName', () => {
  it.each([
    ['Dr. Karim Adel', 'Dr. Karim'],
    ['Prof. Dr. Hala Fawzy', 'Prof. Dr. Hala'],
    ['Abd El Rahman Samir', 'Abd El Rahman'],
    ['أ.د. هالة فوزي', 'أ.د. هالة'],
    ['د. عبد الرحمن سمير', 'د. عبد الرحمن'],
    ['الدكتور صلاح الدين عمر', 'الدكتور صلاح الدين'],
  ])('shortens "%s" to "%s"', (name, expected) => {
    expect(shortenName(name, [name])).toBe(expected);
  });

  it('keeps the parts that tell two namesakes apart', () => {
    const names = ['Dr. Ahmed Adel Fahmy', 'Dr. Ahmed Samir Nour'];

    expect(names.map(name => shortenName(name, names))).toEqual([
      'Dr. Ahmed Adel',
      'Dr. Ahmed Samir',
    ]);
  });

  it('keeps a name that another one starts with', () => {
    const names = ['Ahmed Adel', 'Ahmed Adel Fahmy'];

    expect(names.map(name => shortenName(name, names))).toEqual(names);
  });
});

describe('matchesSearch', () => {
  it.each([
    ['Root canal', 'rootcanal'],
    ['Root canal', 'canal ro'],
    ['عبد الله', 'عبدالله'],
    ['Søren', 'soren'],
  ])('finds "%s" by "%s"', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it('needs every word of the query', () => {
    expect(matchesSearch('Root canal', 'root crown')).toBe(false);
  });
});

it.each([
  ['Mona Hassan', 'ltr'],
  ['محمود عبد الرحمن', 'rtl'],
  ['د. Karim', 'rtl'],
])('gives %s the direction %s', (name, expectedDirection) => {
  expect(getTextDirection(name)).toBe(expectedDirection);
});

describe('Arabic text on an English screen', () => {
  it('is isolated line by line', () => {
    expect(isolateForeignText('نعم.\nلا.')).toBe(
      '\u2068نعم.\u2069\n\u2068لا.\u2069',
    );
  });

  it('is not foreign once joined in English reading order', () => {
    expect(isForeignText(joinDetails('أحمد', 'كشف'))).toBe(false);
  });
});

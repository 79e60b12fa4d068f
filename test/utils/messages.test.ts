import { arabicMessages } from '../../src/utils/language/arabic';
import { englishMessages } from '../../src/utils/language/english';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];
const PLURAL_SUFFIX = new RegExp(`_(${ARABIC_PLURAL_FORMS.join('|')})$`);

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the names of its parameters. */
function getParametersByKey(messages) {
  const parametersByKey = {};
  for (const [pluralKey, text] of listEntries(messages)) {
    const key = pluralKey.replace(PLURAL_SUFFIX, '');
    parametersByKey[key] = new Set([
      ...(parametersByKey[key] ?? []),
      ...(text.match(/\{\{\w+\}\}/g) ?? []),
    ]);
  }
  return parametersByKey;
}

it('has the same keys and parameters in both languages', () => {
  expect(getParametersByKey(arabicMessages)).toEqual(
    getParametersByKey(englishMessages),
  );
});

it('has all six Arabic forms of each plural', () => {
  const expectedKeys = listEntries(englishMessages)
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key]) =>
      ARABIC_PLURAL_FORMS.map(form => key.replace(/other$/, form)),
    );

  expect(listEntries(arabicMessages).map(([key]) => key)).toEqual(
    expect.arrayContaining(expectedKeys),
  );
});

it.each(['errors', 'fieldErrors'])(
  'words each code under %s in one area only',
  section => {
    const codes = Object.values(englishMessages).flatMap(area =>
      Object.keys(area[section] ?? {}),
    );

    expect(codes).toEqual([...new Set(codes)]);
  },
);

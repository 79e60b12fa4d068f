import { mergeFormValues } from '../src/shared/hooks/formChanges';

it.each([
  ['takes the latest value of an untouched field', 'A2', 'A2', 'B1', 'B1'],
  [
    "keeps the user's value of a field that both changed",
    'A2',
    'A3',
    'B1',
    'A3',
  ],
  [
    'keeps the additions of both to a list',
    ['a'],
    ['a', 'b'],
    ['a', 'c'],
    ['a', 'c', 'b'],
  ],
  ['adds an item that both added once', [], ['a', 'b'], ['a'], ['a', 'b']],
  [
    'keeps an addition when the user has emptied the list',
    ['a'],
    [],
    ['a', 'b'],
    ['b'],
  ],
  [
    'keeps a duplicate that the user added',
    [{ qty: 1 }],
    [{ qty: 1 }, { qty: 1 }],
    [{ qty: 1 }, { qty: 2 }],
    [{ qty: 1 }, { qty: 2 }, { qty: 1 }],
  ],
  [
    'merges the fields of items with the same mergeKey',
    [{ mergeKey: 'a', qty: 1, price: 400 }],
    [{ mergeKey: 'a', qty: 2, price: 400 }],
    [{ mergeKey: 'a', qty: 1, price: 360 }],
    [{ mergeKey: 'a', qty: 2, price: 360 }],
  ],
  [
    'drops an edited item whose mergeKey the latest list lacks',
    [{ mergeKey: 'a', qty: 1 }],
    [{ mergeKey: 'a', qty: 2 }, { qty: 3 }],
    [],
    [{ qty: 3 }],
  ],
])('a merge %s', (_title, loaded, edited, latest, expected) => {
  const { values } = mergeFormValues({
    loaded: { field: loaded },
    edited: { field: edited },
    latest: { field: latest },
  });

  expect(values).toEqual({ field: expected });
});

it('reports only the fields that both changed to different values as conflicts', () => {
  const { conflicts } = mergeFormValues({
    loaded: { shade: 'A2', note: '', dueDate: '2027-02-10' },
    edited: { shade: 'A3', note: 'Urgent', dueDate: '2027-02-10' },
    latest: { shade: 'B1', note: 'Urgent', dueDate: '2027-02-12' },
  });

  expect(conflicts).toEqual({ shade: 'B1' });
});

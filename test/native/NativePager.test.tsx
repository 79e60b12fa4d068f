import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativePager } from '../../src/services/device/native/NativePager';

jest.mock('react-native-pager-view', () => 'PagerView');

const setPage = jest.fn();
const onSelect = jest.fn();

function buildPager(selectedIndex) {
  return <NativePager selectedIndex={selectedIndex} onSelect={onSelect} />;
}

function reportPage(position) {
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(buildPager(0), { createNodeMock: () => ({ setPage }) });
});

it('reports a swipe', () => {
  reportPage(1);

  expect(onSelect.mock.calls).toEqual([[1]]);
});

it('moves to a newly selected page', () => {
  screen.rerender(buildPager(3));

  expect(setPage.mock.calls).toEqual([[3, { animation: 'direct' }]]);
});

it('does not report a page that was selected through its props', () => {
  screen.rerender(buildPager(3));

  reportPage(3);

  expect(onSelect).not.toHaveBeenCalled();
});

it('does not move again after a swipe', () => {
  reportPage(1);

  screen.rerender(buildPager(1));

  expect(setPage).not.toHaveBeenCalled();
});

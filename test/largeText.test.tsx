import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { renderSignedInApp, selectTab } from './support/renderApp';

function setFontScale(fontScale: number) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
}

it.each([
  [1, 1],
  [1.4, 2],
])(
  "at font scale %d, limits a visit's details to %i lines",
  async (fontScale, expectedLineCount) => {
    setFontScale(fontScale);

    await renderSignedInApp();

    expect(await screen.findByText(/· Dr\. Karim$/)).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);

it('wraps a segmented control at font scale 1.4', async () => {
  setFontScale(1.4);
  await renderSignedInApp();

  await selectTab('Money');

  expect(await screen.findByTestId('segmented-control')).toHaveStyle({
    flexWrap: 'wrap',
  });
});

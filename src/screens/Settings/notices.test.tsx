import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { renderSettings } from '../../../test/settingsActions';

const CREDIT = /一般社団法人データサイエンティスト協会 スキルチェックリストを改変/;

it('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it.each([
  ['en', 'Settings', 'Official information'],
  ['ja', '設定', '公式情報について'],
])('credits the checklist in its own wording in %s', async (language, tabName, rowName) => {
  await renderApp({ settings: { language } });

  await openTab(tabName);
  await pressButton(rowName);

  expect(screen.getByText(CREDIT)).toBeOnTheScreen();
});

it('opens the official site in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderSettings();
  await pressButton('Official information');

  await pressButton('Open the official site');

  expect(openUrl).toHaveBeenCalledWith('https://www.datascientist.or.jp/');
});

it('discloses that the pass line is an estimate', async () => {
  await renderSettings();

  await pressButton('Official information');

  expect(screen.getByText(/80% pass line .* own estimates/)).toBeOnTheScreen();
});

it('discloses the origin of the questions', async () => {
  await renderSettings();

  await pressButton('Official information');

  expect(screen.getByText(/reviewed by AI models and may contain mistakes/)).toBeOnTheScreen();
});

it('discloses the install id and that nothing is sent', async () => {
  await renderSettings();

  await pressButton('Privacy');

  expect(screen.getByText(/random install ID is created on first launch/)).toBeOnTheScreen();
  expect(screen.getByText(/sends nothing and does no tracking/)).toBeOnTheScreen();
});

it.each([
  ['Noto Sans JP, OFL-1.1', /SIL OPEN FONT LICENSE Version 1.1/],
  ['react-native, MIT', /Copyright \(c\) Meta Platforms/],
  ['metro-runtime, MIT', /Published under the MIT licence/],
])('opens the licence of %s', async (rowName, expectedText) => {
  await renderSettings();

  await pressButton('Licences');
  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

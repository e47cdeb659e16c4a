import { screen } from '@testing-library/react-native';
import { launchApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';

test.each([
  ['Your data', /The server holds the keys/],
  ['Privacy', /write to kontakt@example\.org/],
  ['Disclaimer', /Nobody monitors your entries/],
  ['Impressum', /Beispiel GmbH/],
])('%s opens from Welcome before sign-in', async (linkName, expectedText) => {
  await launchApp();

  await press(linkName, 'link');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

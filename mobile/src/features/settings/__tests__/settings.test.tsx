import { screen } from '@testing-library/react-native';
import { profiles } from '@/db/schema';
import { themes } from '@/design/theme';
import { createTestProfile } from '@/testing/fakeAccount';
import { renderApp } from '@/testing/renderApp';
import { fill, press } from '@/testing/userActions';

test('changes the language', async () => {
  await renderApp({ initialUrl: '/settings' });

  await press('Deutsch', 'radio');

  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
});

test('changes the appearance', async () => {
  await renderApp({ initialUrl: '/settings' });

  await press('Dark', 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({ color: themes.dark.colors.text });
});

test('a name that looks like a placeholder is shown as typed', async () => {
  await renderApp({ initialUrl: '/profile' });

  await fill('Your name', '{{name}} $t(save) <b>');
  await press('Save');

  expect(await screen.findByText('Hello, {{name}} $t(save) <b>')).toBeOnTheScreen();
});

test('changing the unit keeps the stored start weight', async () => {
  const { database } = await renderApp({
    initialUrl: '/profile',
    createDiary: (userId) => ({
      profile: createTestProfile(userId, { weightUnit: 'lb', startWeightKg: 99.79 }),
    }),
  });

  await press('Kilograms (kg)', 'radio');
  await press('Save');

  await screen.findByText('Profile saved');
  expect(await database.select().from(profiles)).toMatchObject([{ weightUnit: 'kg', startWeightKg: 99.79 }]);
});

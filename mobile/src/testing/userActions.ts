import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressInDialog(name: string) {
  await userEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function fill(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

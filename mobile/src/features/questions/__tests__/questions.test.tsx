import { screen, waitFor, within } from '@testing-library/react-native';
import { findQuestion } from '@/db/repositories/questions';
import type { Question } from '@/domain/entities';
import { renderApp } from '@/testing/renderApp';

const question: Question = {
  id: '0b8f6c1e-5a2d-4e7b-9c3f-1d4a6e8b2c57',
  text: 'When is my next blood test?',
  status: 'open',
  answer: null,
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
};

function renderQuestions(initialUrl = '/practice', values: Partial<Question> = {}) {
  return renderApp({ initialUrl, createDiary: () => ({ questions: [{ ...question, ...values }] }) });
}

test('a new question appears in the open list', async () => {
  const { user } = await renderApp({ initialUrl: '/practice' });

  await user.press(await screen.findByRole('button', { name: 'Note a question' }));
  await user.paste(await screen.findByLabelText('Question'), 'Can I fly with the pen?');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByRole('checkbox', { name: 'Answered: Can I fly with the pen?' }),
  ).not.toBeChecked();
});

test('rejects an empty question', async () => {
  const { user } = await renderApp({ initialUrl: '/questions/new' });

  await user.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Please fill in this field.')).toBeOnTheScreen();
});

test('a question is ticked and answered without leaving the list', async () => {
  const { user, database } = await renderQuestions();

  await user.press(await screen.findByRole('checkbox'));
  await user.paste(await screen.findByLabelText('Answer'), 'In March');
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('In March')).toBeOnTheScreen();
  expect(await findQuestion(database, question.id)).toMatchObject({ status: 'answered', answer: 'In March' });
});

test('a typed answer is saved when the user switches the list', async () => {
  const { user, database } = await renderQuestions();

  await user.press(await screen.findByRole('checkbox'));
  await user.paste(await screen.findByLabelText('Answer'), 'In March');
  await user.press(await screen.findByRole('tab', { name: 'Open (0)' }));

  await waitFor(async () => expect((await findQuestion(database, question.id))?.answer).toBe('In March'));
});

test('an answer that is too long stays in its field with a message', async () => {
  const { user } = await renderQuestions();

  await user.press(await screen.findByRole('checkbox'));
  await user.paste(await screen.findByLabelText('Answer'), 'a'.repeat(1001));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByText('Use at most 1000 characters.')).toBeOnTheScreen();
});

test('reopening a question keeps its answer', async () => {
  const { user } = await renderQuestions('/practice', { status: 'answered', answer: 'In March' });

  await user.press(await screen.findByRole('tab', { name: 'Answered (1)' }));
  await user.press(await screen.findByRole('checkbox'));
  await user.press(await screen.findByRole('tab', { name: 'Open (1)' }));

  expect(await screen.findByText('In March')).toBeOnTheScreen();
});

test('deletes a question after a confirmation', async () => {
  const { user, database } = await renderQuestions(`/questions/${question.id}`);

  await user.press(await screen.findByRole('button', { name: 'Delete' }));
  await user.press(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Delete' }));

  await screen.findByText('Deleted');
  expect(await findQuestion(database, question.id)).toBeNull();
});

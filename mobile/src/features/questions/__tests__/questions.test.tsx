import { screen, waitFor } from '@testing-library/react-native';
import { findQuestion } from '@/db/repositories/questions';
import type { Question } from '@/domain/entities';
import { renderApp } from '@/testing/renderApp';
import { fill, press, pressInDialog } from '@/testing/userActions';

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
  await renderApp({ initialUrl: '/practice' });

  await press('Note a question');
  await fill('Question', 'Can I fly with the pen?');
  await press('Save');

  expect(
    await screen.findByRole('checkbox', { name: 'Answered: Can I fly with the pen?' }),
  ).not.toBeChecked();
});

test('rejects an empty question', async () => {
  await renderApp({ initialUrl: '/questions/new' });

  await press('Save');

  expect(await screen.findByText('Please fill in this field.')).toBeOnTheScreen();
});

test('a question is ticked and answered without leaving the list', async () => {
  const { database } = await renderQuestions();

  await press(/^Answered: /, 'checkbox');
  await fill('Answer', 'In March');
  await press('Done');

  expect(await screen.findByText('In March')).toBeOnTheScreen();
  expect(await findQuestion(database, question.id)).toMatchObject({ status: 'answered', answer: 'In March' });
});

test('a typed answer is saved when the user switches the list', async () => {
  const { database } = await renderQuestions();

  await press(/^Answered: /, 'checkbox');
  await fill('Answer', 'In March');
  await press('Open (0)', 'tab');

  await waitFor(async () => expect((await findQuestion(database, question.id))?.answer).toBe('In March'));
});

test('an answer that is too long stays in its field with a message', async () => {
  await renderQuestions();

  await press(/^Answered: /, 'checkbox');
  await fill('Answer', 'a'.repeat(1001));
  await press('Done');

  expect(screen.getByText('Use at most 1000 characters.')).toBeOnTheScreen();
});

test('reopening a question keeps its answer', async () => {
  await renderQuestions('/practice', { status: 'answered', answer: 'In March' });

  await press('Answered (1)', 'tab');
  await press(/^Answered: /, 'checkbox');
  await press('Open (1)', 'tab');

  expect(await screen.findByText('In March')).toBeOnTheScreen();
});

test('deletes a question after a confirmation', async () => {
  const { database } = await renderQuestions(`/questions/${question.id}`);

  await press('Delete');
  await pressInDialog('Delete');

  await screen.findByText('Deleted');
  expect(await findQuestion(database, question.id)).toBeNull();
});

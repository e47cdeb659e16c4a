import { asc, desc, eq, or } from 'drizzle-orm';
import type { Timestamp } from '@/domain/dates';
import type { Question } from '@/domain/entities';
import { isInList } from '../bulkStatements';
import type { Database } from '../database';
import { questions } from '../schema';
import { saveRecord } from '../writeRecords';

export interface QuestionFilter {
  status: Question['status'];
  /** Listed whatever their status. */
  pinnedIds?: string[];
  limit?: number;
}

const NO_LIMIT = -1;

export async function findQuestion(database: Database, id: string): Promise<Question | null> {
  return (await database.select().from(questions).where(eq(questions.id, id)).get()) ?? null;
}

/** Open questions are listed oldest first, answered ones newest first. */
export function listQuestions(
  database: Database,
  { status, pinnedIds = [], limit = NO_LIMIT }: QuestionFilter,
): Promise<Question[]> {
  const order = status === 'open' ? asc : desc;
  return database
    .select()
    .from(questions)
    .where(or(eq(questions.status, status), isInList(questions.id, pinnedIds)))
    .orderBy(order(questions.createdAt), questions.id)
    .limit(limit);
}

export async function countQuestions(database: Database, status: Question['status']): Promise<number> {
  return database.$count(questions, eq(questions.status, status));
}

export type QuestionUpdate = Pick<Question, 'id'> & Partial<Pick<Question, 'status' | 'answer'>>;

/** Changes only the given fields. Does nothing if the question has been deleted. */
export function updateQuestion(database: Database, update: QuestionUpdate, now: Timestamp): Promise<void> {
  return database.transaction(async (transaction) => {
    const question = await findQuestion(transaction, update.id);
    if (question) await saveRecord(transaction, 'question', { ...question, ...update }, now);
  });
}

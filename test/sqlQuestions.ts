import initSqlJs from 'sql.js';

import type { Language } from '../src/domain/questions/language';
import { listTables } from './answerKeys';

type SqlValue = string | number | null;

interface QueryResult {
  columns: string[];
  rows: SqlValue[][];
}

function parseCell(cell: string): SqlValue {
  if (cell === 'NULL') {
    return null;
  }
  return /^\d+$/.test(cell) ? Number(cell) : cell;
}

/** Runs `query` on an in-memory database of the question's tables, each named by its caption. */
export async function runQuery(
  questionId: string,
  language: Language,
  query: string,
): Promise<QueryResult> {
  const { Database } = await initSqlJs();
  const database = new Database();
  try {
    for (const { caption, header, rows } of listTables(questionId, language)) {
      database.run(`CREATE TABLE ${caption} (${header.join(', ')})`);
      const placeholders = header.map(() => '?').join(', ');
      for (const row of rows) {
        database.run(`INSERT INTO ${caption} VALUES (${placeholders})`, row.map(parseCell));
      }
    }
    // sql.js returns no result set for a query without rows.
    const [result] = database.exec(query);
    return { columns: result?.columns ?? [], rows: result?.values ?? [] };
  } finally {
    database.close();
  }
}

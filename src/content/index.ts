import type { Question } from '../domain/questions/question';
import { createQuestionBank } from '../domain/questions/questionBank';
import catalog from './catalog.json';
import { questionFiles } from './questionFiles';

// `npm run content:check` validates the files against `Question`, so launch does not repeat it.
export const questionBank = createQuestionBank(catalog, questionFiles.flat() as Question[]);

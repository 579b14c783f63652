import { createQuestionBank } from '../questions/questionBank';
import { createSearchIndex, searchQuestions } from './searchIndex';

const BLANK = { ja: '', en: '' };

const CATALOG = {
  contentVersion: 1,
  areas: [],
  topics: [
    { id: 'topic', areaId: 'area', name: { ja: '可視化', en: 'Visualization' } },
    { id: 'other', areaId: 'area', name: BLANK },
  ],
};

function buildQuestion(id, overrides) {
  const texts = { stem: BLANK, choices: [], explanation: BLANK, choiceNotes: [] };
  return { id, topicId: 'topic', ...texts, ...overrides };
}

function searchIds(questions, query) {
  const index = createSearchIndex(createQuestionBank(CATALOG, questions));
  return searchQuestions(index, query).map(({ id }) => id);
}

function isMatch(text, query) {
  return searchIds([buildQuestion('first', { stem: { ja: text, en: '' } })], query).length === 1;
}

describe('spelling', () => {
  it.each([
    ['SQL', 'sql'],
    ['SQL', 'ＳＱＬ'],
    ['（第1種）', '(第１種)'],
    ['データベース', 'でーたべーす'],
    ['データベース', 'ﾃﾞｰﾀﾍﾞｰｽ'],
    ['パイプライン', 'ﾊﾟｲﾌﾟ'],
    ['データ', 'テ\u3099ータ'],
    ['ヴァイオリン', 'ゔぁいおりん'],
    ['ばらつき', 'バラツキ'],
    ['サーバの設定', 'サーバー'],
    ['サーバーの設定', 'サーバ'],
    ['p 値', 'p値'],
    ['Society 5.0', 'Society5.0'],
    ['Society 5.0', 'society 5.0'],
    ['k-means', 'ｋーｍｅａｎｓ'],
    ['process曲線とROC曲線', 'roc'],
    ['R²', 'r2'],
    ['−0.8', '-0.8'],
    ["Simpson's", 'simpson’s'],
    ['"id"', '“id”'],
  ])('finds %s by %s', (text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it.each([
    ['ビル', 'ビール'],
    ['大きい', 'キー'],
    ['process', 'ROC'],
    ['バイアス', 'ハイアス'],
  ])('does not find %s by %s', (text, query) => {
    expect(isMatch(text, query)).toBe(false);
  });
});

describe('plain text', () => {
  it.each(['.*', 'a.c', '[a-z]', '\\', '(', 'a|b', '%'])('does not read %s as a pattern', query => {
    expect(isMatch('abc', query)).toBe(false);
  });

  it('finds punctuation as typed', () => {
    expect(isMatch('SELECT COUNT(*)', 'count(*)')).toBe(true);
  });
});

describe('fields', () => {
  const questions = [
    buildQuestion('first', {
      stem: { ja: '平均', en: 'mean' },
      choices: [{ ja: '中央値', en: 'median' }],
      explanation: { ja: '外れ値', en: 'outlier' },
      choiceNotes: [{ ja: '分散', en: 'variance' }],
    }),
    buildQuestion('second', { stem: { ja: '最頻値', en: 'mode or median' } }),
  ];

  it.each(['平均', 'mean', '中央値', '外れ値', 'outlier', '分散', 'variance'])(
    'finds %s',
    query => {
      expect(searchIds(questions, query)).toEqual(['first']);
    },
  );

  it.each(['可視化', 'visual'])('finds the questions of a topic by %s', query => {
    expect(searchIds(questions, query)).toEqual(['first', 'second']);
  });

  it('requires every word, in any order and field', () => {
    expect(searchIds(questions, ' median　平均 ')).toEqual(['first']);
  });

  it('does not match across two fields', () => {
    expect(searchIds(questions, '平均mean')).toEqual([]);
  });

  it('lists a match in the stem before a match in the choices', () => {
    expect(searchIds(questions, 'median')).toEqual(['second', 'first']);
  });

  it('lists a match in the topic name before a match in the stem', () => {
    const mention = buildQuestion('mention', { topicId: 'other', stem: { ja: '可視化', en: '' } });

    expect(searchIds([mention, ...questions], '可視化')).toEqual(['first', 'second', 'mention']);
  });

  it('returns every question for a blank query', () => {
    expect(searchIds(questions, ' 　')).toEqual(['first', 'second']);
  });
});

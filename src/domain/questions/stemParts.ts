import type { Language, LocalizedText } from './language';
import { NEGATIVE_STEM_PHRASE } from './question';

export interface StemPart {
  text: string;
  /** `prompt` is the sentence that asks; `negation` is the fixed negative phrase within it. */
  role: 'context' | 'prompt' | 'negation';
}

/** After a sentence, unless a Japanese quotation continues or no English sentence starts. */
const SENTENCE_BOUNDARY = /(?<=。(?!」)|\n)|(?<=[.?]["”]?\s)(?=[A-Z\d"“])/;
const PROMPT_ENDING = /(か。|\?)\s*$/;

/** Splits `stem` by role, so that the context and the prompt can have different font weights. */
export function splitStem(stem: LocalizedText, language: Language): StemPart[] {
  const negativePhrase = NEGATIVE_STEM_PHRASE[language];
  const sentences = stem[language].split(SENTENCE_BOUNDARY);
  const lastPromptIndex = sentences.map(text => PROMPT_ENDING.test(text)).lastIndexOf(true);
  const promptIndex = lastPromptIndex === -1 ? sentences.length - 1 : lastPromptIndex;
  return sentences.flatMap((sentence, index) => {
    const role = index === promptIndex ? 'prompt' : 'context';
    return sentence
      .split(new RegExp(`(${negativePhrase})`))
      .map((text): StemPart => ({ text, role: text === negativePhrase ? 'negation' : role }));
  });
}

import { CANONICAL_NAME as CHINESE_NAME } from '../src/scoring/rubric/chinese-names.ts';
import { CANONICAL_NAME as ENGLISH_NAME } from '../src/scoring/rubric/english-names.ts';
import { tokenize } from '../src/scoring/rubric/lexicon.ts';

/** The names that occur in the English training texts. The tokenizer normalises Chinese names. */
const ENGLISH_NAMES = `adeyemi alan alfred andy anita anne arthur beryl brenda brian carlos clara clint collins
  connor darren dave davy denise dev doreen edith florence frederick gary gerald hannah harry helen
  henry herbert huang jacob jake james jamie janis jean jia jo joseph josephine karl keith kevin khan
  kurt lewis linda lloyd luca luis marcus marcy maria martin maureen maya milo miranda moira musa
  oliver patel paul pete phil pierre priya raj robert roger sam sandra scott shah shannon simon stacey
  stevens susan taylor terry theo thomas tom tomasz victoria wallace walt warren william winston wu`;

/** The stems that the scorer's data must not hold, so that a known name scores like any other. */
export const PERSON_NAMES = new Set([
  ENGLISH_NAME,
  CHINESE_NAME,
  ...CHINESE_NAME,
  ...tokenize(ENGLISH_NAMES, 'en').map(({ stem }) => stem),
]);

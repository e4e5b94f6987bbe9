import type { Competency } from '../src/domain/competency.ts';
import type { Language, LocalizedText } from '../src/domain/language.ts';
import { extractTerms } from '../src/modules/catalog/key-terms.ts';

export type SampleQuality = 'weak' | 'fair' | 'strong';

const ANSWERS: Record<SampleQuality, LocalizedText> = {
  weak: {
    en: 'I think {terms} is important. I usually just try my best and it works out.',
    zh: '我觉得{terms}挺重要的，我一般都会尽力去做，最后也都还行。',
  },
  fair: {
    en: 'In my last job we had a problem with {terms}. I checked what had changed and talked to my manager, and we fixed it that week.',
    zh: '我上一份工作遇到过{terms}方面的问题。我先检查了哪里有变化，再跟主管沟通，当周就解决了。',
  },
  strong: {
    en: 'Last March we had trouble with {terms}, two days before a deadline. First I checked the records from the last 3 weeks and traced it to one missed step. Then I explained it to my team and wrote a checklist, because I did not want it to happen again. As a result, errors fell from 12 a month to 2.',
    zh: '去年三月，离交付只剩两天，我们在{terms}上出了问题。我先核对了最近三周的记录，发现是漏了一个步骤。然后我向团队说明原因，并整理了一份检查清单，因为我不想再出现同样的情况。结果差错从每月12次降到了2次。',
  },
};

/** A sample answer that mentions the question's subject. */
export function composeSampleTranscript(
  { question }: { question: string; competency: Competency },
  language: Language,
  quality: SampleQuality,
): string {
  const terms = extractTerms({ en: question, zh: question })[language].slice(-3);
  return ANSWERS[quality][language].replace('{terms}', terms.join(language === 'en' ? ' ' : ''));
}

import { buildCoverSvg, COVER_PALETTES } from '@spotlit/common/courses/cover';

import type { Language } from '../../server/src/domain/language.ts';
import {
  estimateReadingSeconds,
  parseLessonText,
} from '../../server/src/modules/courses/lesson-text.ts';
import type { LessonBlock } from '../../server/src/modules/courses/schemas.ts';
import type { StarterCourse } from '../../server/src/modules/courses/starter-library.ts';

/** 4:3 keeps the text readable in a player that is as wide as an upright phone. */
export const SLIDE_SIZE = { width: 800, height: 600 };

const MAX_SLIDE_SECONDS = 11;
const SLIDE_PAUSE_SECONDS = 1;

const LABELS: Record<Language, Partial<Record<Slide['type'], string>>> = {
  en: { script: 'For example', exercise: 'Try it', note: 'Please note' },
  zh: { script: '示例', exercise: '练一练', note: '请注意' },
};

export interface Slide {
  type: LessonBlock['type'] | 'title';
  text: string;
}

/** Splits a block between sentences, so that a slide does not hold too much text. */
function splitBlock({ type, text }: LessonBlock, language: Language): Slide[] {
  const slides: Slide[] = [];
  for (const { segment } of new Intl.Segmenter(language, { granularity: 'sentence' }).segment(
    text,
  )) {
    const slide = slides.at(-1);
    if (slide && estimateReadingSeconds(slide.text + segment) <= MAX_SLIDE_SECONDS)
      slide.text += segment;
    else slides.push({ type, text: segment });
  }
  return slides;
}

export function buildSlides(
  { title, body }: StarterCourse['lessons'][number],
  language: Language,
): Slide[] {
  const blocks = parseLessonText(body[language]);
  return [
    { type: 'title', text: title[language] },
    ...blocks.flatMap((block) => splitBlock(block, language)),
  ];
}

export function getSlideSeconds(slide: Slide): number {
  return estimateReadingSeconds(slide.text) + SLIDE_PAUSE_SECONDS;
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Emphasizes a short lead-in, such as "Result:". */
function formatCaption({ type, text }: Slide): string {
  const html = escapeHtml(text);
  return type === 'bullet'
    ? html.replace(/^[^:：?？.。]{2,28}[:：?？.。](?=.{4})/, '<b>$&</b>')
    : html;
}

/** Returns a page with the slides stacked vertically. */
export function buildSlidesHtml(
  course: StarterCourse,
  slides: Slide[],
  language: Language,
): string {
  const { light, accent, dark, from } = COVER_PALETTES[course.cover.palette];
  const sections = slides.map((slide, index) => {
    const label = LABELS[language][slide.type];
    return `<section class="${slide.type}">
      <header>${buildCoverSvg(course.cover, `cover${index}`)}<span>${escapeHtml(course.title[language])}</span></header>
      <main>${label ? `<label>${label}</label>` : ''}<p>${formatCaption(slide)}</p></main>
      <footer style="width: ${(100 * index) / (slides.length - 1)}%"></footer>
    </section>`;
  });
  return `<html lang="${language}"><style>
    * { margin: 0; box-sizing: border-box; }
    body { font: 600 38px/1.4 Nunito, 'Noto Sans CJK SC'; color: ${light}; }
    :lang(zh) body { font: 40px/1.55 'Noto Sans CJK SC'; }
    section { display: flex; flex-direction: column; width: ${SLIDE_SIZE.width}px; height: ${SLIDE_SIZE.height}px; background: ${dark}; }
    header { display: flex; align-items: center; gap: 20px; padding: 32px 48px 0; font-size: 24px; }
    svg { flex: none; width: 72px; height: 72px; border-radius: 16px; }
    main { flex: 1; display: flex; flex-direction: column; justify-content: center; gap: 12px; padding: 0 48px 56px; }
    label, b { color: ${accent}; font-weight: 800; }
    label { font-size: 28px; }
    .bullet b { display: block; font-size: 46px; }
    footer { height: 8px; background: ${accent}; }
    .script { background: ${from}; }
    .script p { padding-left: 24px; border-left: 6px solid ${accent}; }
    .exercise { background: ${light}; color: ${dark}; }
    .exercise label { color: ${from}; }
    .title header { padding: 0; }
    .title span { display: none; }
    .title svg { width: 100%; height: 400px; border-radius: 0; }
    .title main { padding: 0 48px; font-size: 50px; font-weight: 800; line-height: 1.2; text-align: center; }
  </style>${sections.join('')}</html>`;
}

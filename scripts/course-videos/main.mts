// Renders the starter library's video lessons. Needs Chromium, ffmpeg and the Noto Sans CJK font.
// Arguments: the codes of the courses to render. Without any, it renders all.
import { chromium, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { findChromium } from '../../e2e/support/environment.ts';
import { LANGUAGES } from '../../server/src/domain/language.ts';
import {
  DURATIONS_PATH,
  getVideoName,
  MEDIA_DIRECTORY,
  readStarterCourses,
} from '../../server/src/modules/courses/starter-library.ts';
import {
  buildSlides,
  buildSlidesHtml,
  getSlideSeconds,
  SLIDE_SIZE,
  type Slide,
} from './slides.mts';

const FONT_FILES = {
  600: '600SemiBold/Nunito_600SemiBold.ttf',
  800: '800ExtraBold/Nunito_800ExtraBold.ttf',
};

const FONT_CSS = Object.entries(FONT_FILES)
  .map(([weight, file]) => {
    const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/nunito/${file}`);
    const url = `data:font/ttf;base64,${readFileSync(filePath, 'base64')}`;
    return `@font-face { font-family: Nunito; font-weight: ${weight}; src: url(${url}); }`;
  })
  .join('');

const sumSeconds = (slides: Slide[]) =>
  slides.reduce((total, slide) => total + getSlideSeconds(slide), 0);

async function captureSlides(page: Page, html: string): Promise<Buffer> {
  await page.setContent(`${html}<style>${FONT_CSS}</style>`);
  await page.evaluate('document.fonts.ready');
  return page.screenshot({ fullPage: true });
}

/** `image` holds the slides stacked vertically. Each frame is a crop of it. */
function encodeVideo(image: Buffer, slides: Slide[], outputPath: string): void {
  const startTimes = slides.map((_slide, index) => sumSeconds(slides.slice(0, index)));
  const slideIndex = startTimes
    .slice(1)
    .map((seconds) => `gte(t,${seconds})`)
    .join('+');
  const { width, height } = SLIDE_SIZE;
  const filter = `scale=out_color_matrix=bt709,format=yuv420p,loop=-1:1,setpts=N/2/TB,crop=${width}:${height}:0:'${height}*(${slideIndex})'`;
  const options = [
    ['-v', 'error', '-y', '-f', 'png_pipe', '-framerate', '2', '-i', '-'],
    ['-vf', filter, '-t', String(sumSeconds(slides)), '-force_key_frames', startTimes.join(',')],
    ['-c:v', 'libx264', '-tune', 'stillimage', '-qp', '33', '-bf', '0'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-movflags', '+faststart', outputPath],
  ];
  execFileSync('ffmpeg', options.flat(), { input: image });
}

const selectedCodes = process.argv.slice(2);
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: SLIDE_SIZE });
const durationLines: string[] = [];

for (const course of readStarterCourses()) {
  const isSelected = selectedCodes.length === 0 || selectedCodes.includes(course.code);
  for (const [index, lesson] of course.lessons.entries()) {
    if (lesson.kind !== 'video') continue;
    for (const language of LANGUAGES) {
      const name = getVideoName(course.code, index, language);
      const slides = buildSlides(lesson, language);
      durationLines.push(`${name}: ${sumSeconds(slides)}\n`);
      if (!isSelected) continue;
      const image = await captureSlides(page, buildSlidesHtml(course, slides, language));
      encodeVideo(image, slides, path.join(MEDIA_DIRECTORY, name));
      console.log(name);
    }
  }
}

writeFileSync(path.join(MEDIA_DIRECTORY, path.basename(DURATIONS_PATH)), durationLines.join(''));
await browser.close();

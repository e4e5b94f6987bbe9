import type { Language } from '../../../domain/language.ts';
import { html, type Html } from './html.ts';
import { PAGE_TEXTS } from './texts.ts';

// The Content-Security-Policy allows inline styles and no inline script.
const STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    min-height: 100vh;
    padding: 12px 20px 40px;
    color: #fff;
    overflow-wrap: anywhere;
    background: radial-gradient(520px 420px at 50% 0, #a855f752, transparent) no-repeat #000;
    font:
      16px/1.5 system-ui,
      'PingFang SC',
      'Noto Sans CJK SC',
      sans-serif;
  }
  header,
  main {
    max-width: 420px;
    margin: 0 auto;
  }
  header {
    display: flex;
    align-items: center;
    gap: 8px;
    font-size: 19px;
    font-weight: 700;
  }
  header a {
    margin-left: auto;
    padding: 12px 0 12px 16px;
    color: #d8b4fe;
    font-size: 14px;
    text-decoration: none;
  }
  main {
    display: grid;
    gap: 20px;
    padding-top: 36px;
  }
  h1 {
    font-size: 30px;
    line-height: 1.2;
  }
  h2 {
    margin-bottom: 8px;
    font-size: 16px;
  }
  ol {
    display: grid;
    gap: 6px;
    padding-left: 20px;
    font-size: 14px;
  }
  .hero {
    display: grid;
    gap: 12px;
    text-align: center;
  }
  .icon {
    width: 72px;
    margin: 0 auto;
  }
  .company {
    display: block;
    color: #fff;
    font-size: 19px;
  }
  .muted {
    color: #ffffffb3;
  }
  .chips {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 8px;
  }
  .chip {
    padding: 4px 12px;
    border-radius: 999px;
    background: #ffffff1f;
    font-size: 14px;
  }
  .card {
    padding: 16px;
    border: 1px solid #ffffff26;
    border-radius: 16px;
    background: #ffffff14;
    text-align: center;
  }
  .steps {
    text-align: left;
  }
  .code {
    font:
      700 32px/1.4 ui-monospace,
      Menlo,
      monospace;
    letter-spacing: 0.14em;
    -webkit-user-select: all;
    user-select: all;
  }
  .notice {
    padding: 12px 16px;
    border-radius: 12px;
    font-size: 14px;
  }
  .success {
    background: #10b9812e;
    color: #6ee7b7;
  }
  .warning {
    background: #f59e0b2e;
    color: #fcd34d;
  }
  .button {
    display: grid;
    place-items: center;
    min-height: 56px;
    border: 2px solid transparent;
    border-radius: 999px;
    background:
      linear-gradient(#1e0f2b, #1e0f2b) padding-box,
      linear-gradient(90deg, #a855f7, #ec4899) border-box;
    color: #fff;
    font-size: 19px;
    font-weight: 700;
    text-decoration: none;
  }
  .button:active {
    opacity: 0.7;
  }
</style>`;

const BRAND_MARK = html`<svg width="32" height="32" viewBox="0 0 96 96" aria-hidden="true">
  <linearGradient id="disc" x2="1" y2="1">
    <stop stop-color="#a855f7" />
    <stop offset="1" stop-color="#ec4899" />
  </linearGradient>
  <path d="M8 8 68.5 25.5 25.5 68.5Z" fill="#e9d5ff" opacity="0.7" />
  <circle cx="57" cy="57" r="33.5" fill="url(#disc)" />
  <circle cx="57" cy="49" r="10.5" fill="#fff" />
  <path d="M38 76.5a21 21 0 0 1 38 0 27.2 27.2 0 0 1-38 0Z" fill="#fff" />
</svg>`;

export function renderLayout(language: Language, title: string, content: Html): string {
  const { locale, appName, otherLanguage } = PAGE_TEXTS[language];
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content="#000000" />
        <meta property="og:title" content="${title}" />
        <link rel="icon" href="data:," />
        <title>${title} · ${appName}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          ${BRAND_MARK} ${appName}
          <a href="?language=${otherLanguage.code}" lang="${otherLanguage.code}"
            >${otherLanguage.name}</a
          >
        </header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}

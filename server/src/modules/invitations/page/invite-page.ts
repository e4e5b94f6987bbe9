import type { Request, Response } from 'express';
import type { Dependencies } from '../../../dependencies.ts';
import { Language, LANGUAGES } from '../../../domain/language.ts';
import { consumeRateLimit, type RateLimit } from '../../../http/rate-limit.ts';
import { findOpeningByInviteCode } from '../../openings/invite-code.ts';
import { buildPublicInvite, type PublicInvite } from '../invites.ts';
import { html, type Html } from './html.ts';
import { renderLayout } from './layout.ts';
import { PAGE_TEXTS } from './texts.ts';

// Per IP address, and high enough for a hiring fair that scans one QR code on one network.
const PAGE_VIEWS: RateLimit = { name: 'invite_page_views', maxCount: 3000, windowSec: 600 };
const APP_SCHEME = 'spotlit';

const NOT_FOUND_ICON = html`<svg class="icon" viewBox="0 0 72 72" aria-hidden="true">
  <circle cx="36" cy="36" r="36" fill="#a855f733" />
  <g fill="none" stroke="#d8b4fe" stroke-width="3" stroke-linecap="round">
    <circle cx="33" cy="33" r="13" />
    <path d="m43 43 9 9M29 29l8 8m0-8-8 8" />
  </g>
</svg>`;

function renderFacts({ city, questionCount, deadline }: PublicInvite, language: Language): Html {
  const texts = PAGE_TEXTS[language];
  const deadlineText = deadline?.toLocaleString(texts.locale, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'Asia/Shanghai',
  });
  const facts = [city.name[language], texts.formatQuestionCount(questionCount)].join(' · ');
  return html`<p class="muted">
    ${facts}<br />${deadlineText !== undefined && texts.formatDeadline(deadlineText)}
  </p>`;
}

function renderInvite(invite: PublicInvite, language: Language): string {
  const texts = PAGE_TEXTS[language];
  const { company, title, inviteCode } = invite;
  const badge = company.isVerified
    ? html`<span class="chip success">${texts.verified}</span>`
    : html`<span class="chip warning">${texts.unverified}</span>`;
  const content = html`<section class="hero">
      <p class="muted"><strong class="company">${company.name}</strong> ${texts.invitation}</p>
      <h1>${title}</h1>
      ${renderFacts(invite, language)}
      <p class="chips">${badge}</p>
    </section>
    ${!invite.isAccepting && html`<p class="notice warning">${texts.closed}</p>`}
    <section class="card">
      <p class="muted">${texts.inviteCode}</p>
      <p class="code">${inviteCode}</p>
    </section>
    <a class="button" href="${APP_SCHEME}://invite/${inviteCode}">${texts.openApp}</a>
    <section>
      <h2>${texts.helpTitle}</h2>
      <ol class="muted">
        <li>${texts.installStep}</li>
        <li>${texts.signInStep}</li>
        <li>${texts.codeStep}</li>
      </ol>
    </section>
    ${!company.isVerified && html`<p class="notice warning">${texts.unverifiedWarning}</p>`}`;
  return renderLayout(language, `${title} · ${company.name}`, content);
}

function renderNotFound(language: Language): string {
  const texts = PAGE_TEXTS[language];
  const content = html`<section class="hero">
      ${NOT_FOUND_ICON}
      <h1>${texts.notFoundTitle}</h1>
      <p class="muted">${texts.notFoundBody}</p>
    </section>
    <section class="card steps">
      <h2>${texts.notFoundHelpTitle}</h2>
      <ol class="muted">
        <li>${texts.checkLinkStep}</li>
        <li>${texts.checkHomeStep}</li>
        <li>${texts.askCompanyStep}</li>
      </ol>
    </section>
    <a class="button" href="${APP_SCHEME}://">${texts.launchApp}</a>`;
  return renderLayout(language, texts.notFoundTitle, content);
}

/** The `language` parameter decides, then Accept-Language. */
function selectLanguage(request: Request): Language {
  return Language.catch('zh').parse(
    request.query.language ?? request.acceptsLanguages(...LANGUAGES),
  );
}

export async function sendInvitePage(
  dependencies: Dependencies,
  inviteCode: string,
  request: Request,
  response: Response,
): Promise<void> {
  await consumeRateLimit(dependencies, PAGE_VIEWS, request.ip ?? '');
  const language = selectLanguage(request);
  const opening = await findOpeningByInviteCode(dependencies, inviteCode);
  if (opening)
    response.send(renderInvite(await buildPublicInvite(dependencies, opening), language));
  else response.status(404).send(renderNotFound(language));
}

import { addSkills } from '@spotlit/common/poolSkills';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { beijing, createPage, memberProfile, outsiderProfile, reportOption } from './support/pool';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';

const company = { id: 'company-id', name: 'Northwind', isVerified: false };

beforeEach(() => {
  stubApi('listCities', [beijing]);
  stubApi('getPoolProfile', outsiderProfile);
  stubApi('listPoolReportOptions', createPage(reportOption));
  stubApi('listPoolDownloaders', createPage());
  stubApi('listBlockedCompanies', []);
  stubApi('searchShareRecipients', []);
  stubApi('joinPool', undefined);
});

async function chooseCity() {
  await pressButton('City');
  fireEvent.press(await screen.findByRole('radio', { name: 'Beijing' }));
  await advanceTime(0);
}

async function agreeAndJoin() {
  fireEvent.press(screen.getByRole('checkbox', { name: /I agree/ }));
  await advanceTime(0);
  await pressButton('Join the talent pool');
}

test('explains what is shared before a candidate joins', async () => {
  await renderRoute('/pool');

  expect(await screen.findByText(/Companies keep what they downloaded/)).toBeOnTheScreen();
});

test('offers Retry when the profile does not load', async () => {
  stubApiError('getPoolProfile', 400, 'invalid_request');
  await renderRoute('/pool');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('does not join without consent', async () => {
  await renderRoute('/pool/edit');
  await chooseCity();

  await pressButton('Join the talent pool');

  expect(await screen.findByText('Tick the box to join.')).toBeOnTheScreen();
  expect(getRequests('joinPool')).toEqual([]);
});

test('joins with the previewed report and a skill that is still in the field', async () => {
  await renderRoute('/pool/edit');
  await chooseCity();
  await fillField('Skills', 'Triage');

  await agreeAndJoin();

  await waitFor(() => expect(getPathname()).toBe('/pool'));
  expect(getRequests('joinPool')[0]?.body).toEqual({
    cityCode: 'beijing',
    experienceYears: 0,
    headline: '',
    skills: ['Triage'],
    reportId: 'report-id',
  });
});

test('keeps the form when the server refuses it', async () => {
  stubApiError('joinPool', 400, 'pool_contact_details');
  await renderRoute('/pool/edit');
  await chooseCity();
  await fillField('Headline', 'Call 13800138000');

  await agreeAndJoin();

  expect(await screen.findByText(/Leave phone numbers/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Call 13800138000')).toBeOnTheScreen();
});

test("offers the resume's skills", async () => {
  const sections = { summary: '', experience: [], education: [], projects: [], skills: ['CPR'] };
  stubApi('getResume', { sections, version: 1, updatedAt: null });
  await renderRoute('/pool/edit');

  await pressButton('Add 1 skill from my resume');

  expect(await screen.findByRole('button', { name: 'Remove CPR' })).toBeOnTheScreen();
});

test('splits skills at commas and skips duplicates', () => {
  expect(addSkills(['Go'], 'go, Rust，急救、 ')).toEqual(['Go', 'Rust', '急救']);
});

test('says that the first report will go on the card', async () => {
  stubApi('listPoolReportOptions', createPage());
  await renderRoute('/pool/edit');

  expect(await screen.findByText(/goes live with your first one/)).toBeOnTheScreen();
});

test.each([
  ['awaiting_report', 'Start an interview'],
  ['hidden', 'Choose a report'],
] as const)('offers the next step for a card that is %s', async (status, name) => {
  stubApi('getPoolProfile', { ...memberProfile, status, pinnedReport: null });
  await renderRoute('/pool');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('leaves the pool after a confirmation', async () => {
  stubApi('getPoolProfile', memberProfile);
  stubApi('leavePool', () => stubApi('getPoolProfile', outsiderProfile));
  await renderRoute('/pool');

  await pressButton('Leave the talent pool');
  await pressButton('Leave');

  expect(await screen.findByText('Get found by employers')).toBeOnTheScreen();
});

test('blocks a company that downloaded the profile', async () => {
  const downloadedAt = '2026-03-03T08:00:00.000Z';
  stubApi('listPoolDownloaders', createPage({ company, isBlocked: false, downloadedAt }));
  stubApi('blockCompany', undefined);
  await renderRoute('/pool/downloads');

  await pressButton('Block Northwind');
  await pressButton('Block company');

  await waitFor(() =>
    expect(getRequests('blockCompany')[0]?.path).toEqual({ companyId: 'company-id' }),
  );
});

test('finds a company to block by name', async () => {
  await renderRoute('/pool/blocked');
  await screen.findByText('No blocked companies');
  stubApi('searchShareRecipients', [{ ...company, industry: 'internet', creditCodeSuffix: null }]);

  fireEvent.changeText(screen.getByRole('searchbox'), 'North');

  expect(await screen.findByRole('button', { name: 'Block Northwind' })).toBeOnTheScreen();
});

test('unblocks a company', async () => {
  stubApi('listBlockedCompanies', [company]);
  stubApi('unblockCompany', () => stubApi('listBlockedCompanies', []));
  await renderRoute('/pool/blocked');

  await pressButton('Unblock Northwind');

  expect(await screen.findByText('No blocked companies')).toBeOnTheScreen();
});

test('previews the latest report before a candidate joins', async () => {
  await renderRoute('/pool');

  expect(await screen.findByText('A preview of your card. Only you can see it.')).toBeOnTheScreen();
});

test('offers an interview when a hidden card has no other report', async () => {
  stubApi('getPoolProfile', { ...memberProfile, status: 'hidden', pinnedReport: null });
  stubApi('listPoolReportOptions', createPage());
  await renderRoute('/pool');

  expect(await screen.findByRole('button', { name: 'Start an interview' })).toBeOnTheScreen();
});

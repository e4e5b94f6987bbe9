import type { Opening, OpeningUpdate } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { application } from './support/applications';
import { closedOpening, company, opening } from './support/openings';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin } from './support/users';

const funnel = { invited: 48, started: 30, completed: 27, shortlisted: 6 };

function renderOpening(screenName: string, stubbedOpening: Opening = opening) {
  stubApi('getMyCompany', company);
  stubApi('getOpening', stubbedOpening);
  stubApi('updateOpening', stubbedOpening);
  return renderRoute(`/openings/opening-id/${screenName}`, { user: admin });
}

async function saveQuestionTexts(): Promise<string[]> {
  await pressButton('Save changes');
  const { customQuestions = [] } = getRequests('updateOpening')[0]!.body as OpeningUpdate;
  return customQuestions.map(({ text }) => text);
}

describe('Employer Home', () => {
  test('offers Create a position when there is none', async () => {
    stubApi('listOpenings', { items: [], nextCursor: null });
    await renderRoute('/employer/home', { user: admin });

    await pressButton('Create a position');

    expect(getPathname()).toBe('/openings/new');
  });

  test('shows an open position with its funnel', async () => {
    stubApi('listOpenings', { items: [{ ...opening, funnel }], nextCursor: null });
    await renderRoute('/employer/home', { user: admin });

    expect(await screen.findByRole('button', { name: 'Payments Engineer' })).toHaveTextContent(
      /48Invited27Completed6Shortlisted/,
    );
  });

  test.each([
    [null, '1 new report'],
    ['next-page', '1+ new reports'],
  ])('with the cursor %s, counts "%s"', async (nextCursor, expectedTitle) => {
    stubApi('listNewReports', { items: [application], nextCursor });
    await renderRoute('/employer/home', { user: admin });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('offers the new reports although every position is closed', async () => {
    stubApi('listOpenings', { items: [], nextCursor: null });
    stubApi('listNewReports', { items: [application], nextCursor: null });
    await renderRoute('/employer/home', { user: admin });

    await pressButton('Review reports');

    expect(getPathname()).toBe('/new-reports');
  });
});

describe('Positions', () => {
  test('offers Retry when the list fails', async () => {
    stubApiError('listOpenings', 400, 'invalid_request');
    await renderRoute('/openings', { user: admin });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('closes a position after confirmation', async () => {
    stubApi('listOpenings', { items: [{ ...opening, funnel }], nextCursor: null });
    stubApi('setOpeningStatus', closedOpening);
    await renderRoute('/openings', { user: admin });

    await pressButton('More actions for Payments Engineer');
    await pressButton(/Close position/);
    await pressButton('Close position');

    expect(getRequests('setOpeningStatus')).toMatchObject([{ body: { status: 'closed' } }]);
  });
});

describe('the editor', () => {
  test('marks the position, the title and the city as required', async () => {
    stubApi('listCities', [opening.city]);
    await renderRoute('/openings/new', { user: admin });

    await pressButton('Save and get invite link');

    expect(await screen.findAllByText('This field is required')).toHaveLength(3);
  });

  test('saves reordered questions', async () => {
    await renderOpening('edit');

    await pressButton('Move question 2 up');

    expect(await saveQuestionTexts()).toEqual(['Why us?', 'Why payments?']);
  });

  test('saves an edited question', async () => {
    await renderOpening('edit');

    await pressButton(/Edit question 1/);
    await fillField('Question', 'Why ledgers?');
    await pressButton('Save');

    expect(await saveQuestionTexts()).toEqual(['Why ledgers?', 'Why us?']);
  });

  test('saves a question picked from the bank', async () => {
    stubApi('listBankQuestions', [
      { id: 'bank-id', competency: 'teamwork', text: { en: 'Who helped?', zh: '谁帮了你？' } },
    ]);
    await renderOpening('edit');

    await pressButton('From bank');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Who helped?' }));
    await pressButton('Done');

    expect(await saveQuestionTexts()).toEqual(['Why payments?', 'Why us?', 'Who helped?']);
  });

  test('refuses a question that differs only in case and spacing', async () => {
    await renderOpening('edit');

    await pressButton('Write one');
    await fillField('Question', 'why  US?');
    await pressButton('Add question');

    expect(await screen.findByText('This position already has this question.')).toBeOnTheScreen();
  });

  test('marks the questions past the count as not asked', async () => {
    const customQuestions = ['A', 'B', 'C', 'D', 'E'].map((text) => ({
      text,
      competency: 'learning' as const,
    }));
    await renderOpening('edit', { ...opening, customQuestions });

    expect(await screen.findAllByText('Not asked')).toHaveLength(2);
  });

  test('restores the changes of a failed save after a restart', async () => {
    await renderOpening('edit');
    stubApiError('updateOpening', 503, 'service_unavailable');
    await fillField('Job title', 'Ledger Engineer');
    await pressButton('Save changes');
    screen.unmount();

    await renderOpening('edit');

    expect(await screen.findByDisplayValue('Ledger Engineer')).toBeOnTheScreen();
  });

  test('returns to the saved values when a draft is discarded', async () => {
    await renderOpening('edit');
    await fillField('Job title', 'Ledger Engineer');
    screen.unmount();
    await renderOpening('edit');

    await pressButton('Discard');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
    await advanceTime(0);

    expect(await screen.findByDisplayValue('Payments Engineer')).toBeOnTheScreen();
  });

  test('saves a duplicate as a new opening with the same questions', async () => {
    stubApi('createOpening', { ...opening, id: 'copy-id' });
    await renderOpening('duplicate');

    await pressButton('Save and get invite link');

    const { body } = getRequests('createOpening')[0]!;
    expect(body).toMatchObject({
      id: expect.not.stringMatching(opening.id),
      customQuestions: opening.customQuestions,
    });
  });
});

describe('sharing', () => {
  test('passes the code and the link to the share sheet', async () => {
    const { devices } = await renderOpening('share');
    await advanceTime(100);

    await pressButton('Share invite');

    expect(devices.sharing.shareText).toHaveBeenCalledWith(
      'Farsail invites you to a video interview for Payments Engineer on Spotlit. Invite code K7M2XQ4P: https://spotlit.example/invite/K7M2XQ4P',
    );
  });

  test('hides the code of a closed position', async () => {
    await renderOpening('share', closedOpening);

    await screen.findByRole('button', { name: 'Reopen position' });

    expect(screen.queryByRole('button', { name: 'Copy invite code' })).toBeNull();
  });

  test('offers to reopen a closed position', async () => {
    stubApi('setOpeningStatus', opening);
    await renderOpening('share', closedOpening);

    await pressButton('Reopen position');

    expect(getRequests('setOpeningStatus')).toMatchObject([{ body: { status: 'open' } }]);
  });
});

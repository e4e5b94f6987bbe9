import type { InvitationPreview, InvitationStatus, Invite } from '@spotlit/common/api';
import { formatInviteCode, parseInviteCode } from '@spotlit/common/openings/inviteCode';
import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { getRequests, stubApi, stubApiError } from './support/api';
import { invite, opening } from './support/openings';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin } from './support/users';

describe('inviting', () => {
  const preview: InvitationPreview = {
    invitees: [
      { rowNumber: 1, phone: '+8613800138000', name: 'Lin Yue' },
      { rowNumber: 2, phone: '+8613900139000', name: null },
    ],
    duplicates: [],
    problems: [{ rowNumber: 3, cause: 'damaged_number', value: '1.38E+10' }],
  };
  const file = { location: 'names.csv', name: 'names.csv', mimeType: 'text/csv', size: 10 };

  function renderComposer(status: Partial<InvitationStatus> = {}) {
    stubApi('getOpening', opening);
    stubApi('getInvitationStatus', {
      dailyLimit: 500,
      remainingCount: 500,
      unfinishedCount: 0,
      remindableCount: 0,
      ...status,
    });
    stubApi('previewPastedInvitations', preview);
    stubApi('inviteCandidates', { sentCount: 2, invitations: [] });
    return renderRoute('/openings/opening-id/invite', { user: admin });
  }

  async function previewText(): Promise<void> {
    await fillField('Phone numbers', 'numbers');
    await pressButton('Preview invitations');
  }

  test('names the cause of a bad row', async () => {
    await renderComposer();
    await previewText();

    fireEvent.press(await screen.findByRole('radio', { name: 'Errors 1' }));

    expect(await screen.findByText(/The spreadsheet shortened this number/)).toBeOnTheScreen();
  });

  test('sends only as many as today’s limit allows', async () => {
    await renderComposer({ remainingCount: 1 });
    await previewText();

    await pressButton('Send 1 invitation');

    expect(getRequests('inviteCandidates')[0]!.body).toEqual({
      invitees: [{ phone: '+8613800138000', name: 'Lin Yue' }],
    });
  });

  test('keeps the text while a row is left to correct', async () => {
    await renderComposer();
    await previewText();

    await pressButton('Send 2 invitations');

    expect(screen.getByDisplayValue('numbers')).toBeOnTheScreen();
  });

  test('says so when offline', async () => {
    const { devices } = await renderComposer();
    await screen.findByLabelText('Phone numbers');
    await devices.network.setOnline(false);

    await previewText();

    expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
  });

  test('explains a file that cannot be read', async () => {
    stubApiError('previewInvitationFile', 400, 'unreadable_file');
    const { devices } = await renderComposer();
    devices.files.pickDocument.mockResolvedValue(file);

    await pressButton(/Choose a name list/);

    expect(await screen.findByText(/Save it as CSV or xlsx/)).toBeOnTheScreen();
  });

  test('names the size limit before uploading', async () => {
    const { devices } = await renderComposer();
    devices.files.pickDocument.mockResolvedValue({ ...file, size: 51 * 2 ** 20 });

    await pressButton(/Choose a name list/);

    expect(await screen.findByText('That’s too large. The limit is 50 MB.')).toBeOnTheScreen();
  });

  test('sends reminders after confirmation', async () => {
    stubApi('remindCandidates', { sentCount: 2 });
    await renderComposer({ unfinishedCount: 3, remindableCount: 2 });

    await pressButton('Remind 2 candidates');
    await pressButton('Send reminders');

    expect(await screen.findByText('2 reminders are on their way')).toBeOnTheScreen();
  });
});

describe('Enter invite code', () => {
  async function submitCode(text: string): Promise<void> {
    await renderRoute('/invite');
    await fillField('Invite code', text);
    await pressButton('Continue');
    await advanceTime(0);
  }

  test('opens the invite of a pasted link', async () => {
    stubApi('getInvite', invite);

    await submitCode(`Join: ${opening.inviteUrl}`);

    expect(getPathname()).toBe('/invite/K7M2XQ4P');
  });

  test('shows an unknown code beside the field', async () => {
    stubApiError('getInvite', 404, 'invite_not_found');

    await submitCode('aaaa aaaa');

    expect(await screen.findByText(/We can’t find this invite/)).toBeOnTheScreen();
  });

  test('spends no attempt on a short code', async () => {
    await submitCode('K7M2');

    expect(getRequests('getInvite')).toHaveLength(0);
  });

  test('reads back any displayed code in lower case', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[2-9A-Z]{8}$/), (code) => {
        expect(parseInviteCode(formatInviteCode(code).toLowerCase())).toBe(code);
      }),
      { seed: 20270110 },
    );
  });
});

describe('the invite screen', () => {
  test.each<[string, Partial<Invite>, string]>([
    ['a new invite', {}, 'Get ready'],
    [
      'a started interview of a closed opening',
      { progress: 'started', isAccepting: false },
      'Continue interview',
    ],
    ['a completed interview', { progress: 'completed', reportId: 'report-id' }, 'View report'],
    ['a withdrawn application', { progress: 'withdrawn' }, 'Practise this position'],
    ['a closed opening', { isAccepting: false }, 'Practise this position'],
  ])('offers the next step for %s', async (_name, overrides, buttonName) => {
    stubApi('getInvite', { ...invite, ...overrides });
    await renderRoute('/invite/K7M2XQ4P');

    expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  test('warns of an unverified company', async () => {
    stubApi('getInvite', invite);
    await renderRoute('/invite/K7M2XQ4P');

    expect(await screen.findByText(/hasn’t verified this company/)).toBeOnTheScreen();
  });

  test('leads from a broken link to Enter invite code', async () => {
    stubApiError('getInvite', 404, 'invite_not_found');
    await renderRoute('/invite/K7M2');

    await pressButton('Enter invite code');

    expect(getPathname()).toBe('/invite');
  });
});

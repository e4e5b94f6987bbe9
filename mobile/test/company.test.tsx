import type { JoinOptions, Team } from '@spotlit/common/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { company, companySummary } from './support/openings';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin, recruiter } from './support/users';

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime(0);
}

describe('Company Setup', () => {
  function renderSetup(options: Partial<JoinOptions> = {}) {
    stubApi('getJoinOptions', { seats: [], joinRequest: null, dispute: null, ...options });
    return renderRoute('/company-setup', { user: { ...recruiter, companyId: null } });
  }

  async function submitWithError(status: number, code: string): Promise<void> {
    stubApiError('createCompany', status, code);
    await renderSetup();
    await fillField('Company name', 'Farsail');
    await pressButton('Industry');
    await chooseOption('Finance');
    await pressButton('Company size');
    await chooseOption('20-99 people');
    await fillField('Unified social credit code', '911522010783762860');
    await pressButton('Create company');
  }

  test('marks each empty field', async () => {
    await renderSetup();

    await pressButton('Create company');

    expect(await screen.findAllByText('This field is required')).toHaveLength(4);
  });

  test('shows a wrong check character until the code is edited', async () => {
    await submitWithError(400, 'credit_code_mismatch');
    expect(await screen.findByText(/This code isn’t valid/)).toBeOnTheScreen();

    await fillField('Unified social credit code', '9115');

    expect(screen.queryByText(/This code isn’t valid/)).toBeNull();
  });

  test('asks to join the company that holds a taken code', async () => {
    stubApi('requestToJoin', undefined);
    await submitWithError(409, 'credit_code_taken');

    await pressButton('Ask to join');
    await fillField('Your name', 'Sun Li');
    await pressButton('Send request');

    expect(getRequests('requestToJoin')[0]!.body).toEqual({
      creditCode: '911522010783762860',
      name: 'Sun Li',
    });
  });

  test('disputes a taken code', async () => {
    stubApi('fileDispute', undefined);
    await submitWithError(409, 'credit_code_taken');

    await pressButton('Dispute');
    await fillField('Why is this code yours?', 'It is on our licence.');
    await pressButton('Submit dispute');

    expect(getRequests('fileDispute')[0]!.body).toMatchObject({ reason: 'It is on our licence.' });
  });

  test('says that a request was declined', async () => {
    await renderSetup({ joinRequest: { company: companySummary, status: 'declined' } });

    expect(await screen.findByText('Farsail declined your request')).toBeOnTheScreen();
  });

  test('goes to Home once a seat is accepted', async () => {
    stubApi('acceptSeat', recruiter);
    await renderSetup({ seats: [{ id: 'seat-id', company: companySummary, role: 'recruiter' }] });
    await screen.findByText('Join your team');
    stubApi('getMe', recruiter);

    await pressButton('Accept seat');
    await advanceTime(100);

    expect(getPathname()).toBe('/employer/home');
  });
});

describe('the Company tab', () => {
  test('says that the company is unverified', async () => {
    stubApi('getMyCompany', company);
    await renderRoute('/employer/company', { user: admin });

    expect(await screen.findByText('Unverified company')).toBeOnTheScreen();
  });

  test('hides Integration from a recruiter', async () => {
    stubApi('getMyCompany', company);
    await renderRoute('/employer/company', { user: recruiter });

    await screen.findByText('Team');
    expect(screen.queryByText('Integration')).toBeNull();
  });

  test.each(['/employer/company', '/employer/home'])('%s explains a suspension', async (href) => {
    stubApi('getMyCompany', { ...company, suspendedAt: company.createdAt });
    await renderRoute(href, { user: admin });

    expect(await screen.findByText('Your company is suspended')).toBeOnTheScreen();
  });
});

describe('Company details', () => {
  const verifiedCompany = { ...company, verifiedAt: company.createdAt };

  async function openEditor(currentCompany = company): Promise<void> {
    stubApi('getMyCompany', currentCompany);
    await renderRoute('/employer/company', { user: admin });
    await pressButton('Edit company details');
  }

  beforeEach(() => stubApi('updateCompany', company));

  test('saves a new name and returns to Company', async () => {
    await openEditor();

    await fillField('Company name', 'Harbor Foods');
    await pressButton('Save');
    await advanceTime(100);

    expect(getRequests('updateCompany')).toMatchObject([{ body: { name: 'Harbor Foods' } }]);
    expect(getPathname()).toBe('/employer/company');
  });

  test('renames a verified company only after confirmation', async () => {
    await openEditor(verifiedCompany);
    await fillField('Company name', 'Harbor Foods');
    await pressButton('Save');
    await screen.findByText('Rename and lose the badge?');
    expect(getRequests('updateCompany')).toHaveLength(0);

    await pressButton('Rename');

    expect(getRequests('updateCompany')).toHaveLength(1);
  });

  test('changes the size of a verified company without confirmation', async () => {
    await openEditor(verifiedCompany);

    await pressButton(/Company size/);
    await chooseOption('2000+ people');
    await pressButton('Save');

    expect(getRequests('updateCompany')).toMatchObject([{ body: { size: '2000+' } }]);
  });

  test('keeps the typed name after a failed save', async () => {
    stubApiError('updateCompany', 500, 'internal_error');
    await openEditor();

    await fillField('Company name', 'Harbor Foods');
    await pressButton('Save');
    await advanceTime(100);

    expect(screen.getByDisplayValue('Harbor Foods')).toBeOnTheScreen();
  });

  test('shows a recruiter no form', async () => {
    stubApi('getMyCompany', company);
    await renderRoute('/company-details', { user: recruiter });

    expect(await screen.findByText('Only admins can edit the company')).toBeOnTheScreen();
  });
});

describe('Team', () => {
  const team: Team = {
    members: [admin, { ...recruiter, displayName: 'Zhao Min' }],
    seats: [],
    joinRequests: [],
  };

  function renderTeam(user = admin, overrides: Partial<Team> = {}) {
    stubApi('getTeam', { ...team, ...overrides });
    return renderRoute('/team', { user });
  }

  test('adds a seat with a normalized number and the chosen role', async () => {
    stubApi('addSeat', undefined);
    await renderTeam();

    await pressButton('Add a seat');
    await fillField('Colleague’s phone number', '139 0013 9000');
    await chooseOption('Admin');
    await pressButton('Send invitation');

    expect(getRequests('addSeat')[0]!.body).toEqual({
      phone: '+8613900139000',
      role: 'employer_admin',
    });
  });

  test('changes a role', async () => {
    stubApi('setMemberRole', undefined);
    await renderTeam();

    await pressButton(/Zhao Min/);
    await chooseOption('Admin');
    await pressButton('Save role');

    expect(getRequests('setMemberRole')).toMatchObject([
      { path: { userId: recruiter.id }, body: { role: 'employer_admin' } },
    ]);
  });

  test('removes a member only after confirmation', async () => {
    stubApi('removeMember', undefined);
    await renderTeam();
    await pressButton(/Zhao Min/);
    await pressButton('Remove from team');
    expect(getRequests('removeMember')).toHaveLength(0);

    await pressButton('Remove');

    expect(getRequests('removeMember')).toHaveLength(1);
  });

  test('approves a request to join', async () => {
    stubApi('approveJoinRequest', undefined);
    await renderTeam(admin, {
      joinRequests: [
        { id: 'request-id', name: 'Sun Li', phone: '+8613900139000', createdAt: company.createdAt },
      ],
    });

    await pressButton('Approve');

    expect(await screen.findByText('Sun Li is now a recruiter')).toBeOnTheScreen();
  });

  test('tells the last admin to hand over the role', async () => {
    stubApiError('leaveCompany', 409, 'last_admin');
    await renderTeam();
    await pressButton('Leave company');

    fireEvent.press(screen.getAllByRole('button', { name: 'Leave company' }).at(-1)!);

    expect(await screen.findByText(/You’re the only admin/)).toBeOnTheScreen();
  });

  test('offers a recruiter no way to add a seat', async () => {
    await renderTeam(recruiter);

    await screen.findByText('Only admins can add seats and change roles.');
    expect(screen.queryByRole('button', { name: 'Add a seat' })).toBeNull();
  });
});

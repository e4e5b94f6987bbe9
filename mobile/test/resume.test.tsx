import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError, StubError } from './support/api';
import { advanceTime, fillField, pressButton, renderRoute } from './support/renderRoute';

const createEntry = (id, title) => ({
  id,
  title,
  organization: 'Acme',
  startMonth: '2020-01',
  endMonth: null,
  details: 'Helped the team',
});

const sections = {
  summary: 'Backend developer.',
  experience: [createEntry('entry-1', 'Developer'), createEntry('entry-2', 'Intern')],
  education: [],
  projects: [],
  skills: ['SQL'],
};

const acceptSave = ({ body }) => ({ ...body, version: body.baseVersion + 1, updatedAt: null });
const getSavedBodies = () => getRequests('saveResume').map(({ body }) => body);

async function openResume() {
  const result = await renderRoute('/resume');
  await screen.findByLabelText('Summary');
  return result;
}

beforeEach(() => {
  stubApi('getResume', { sections, version: 3, updatedAt: null });
  stubApi('saveResume', acceptSave);
});

test('saves an edit by itself', async () => {
  await openResume();

  await fillField('Summary', 'Nurse.');
  await advanceTime(1000);

  expect(getSavedBodies()).toEqual([
    { sections: { ...sections, summary: 'Nurse.' }, baseVersion: 3 },
  ]);
});

test('a resume edited offline is saved after a restart', async () => {
  const { devices } = await openResume();
  await devices.network.setOnline(false);
  await fillField('Summary', 'Written on the train.');
  await advanceTime(1000);
  screen.unmount();

  await renderRoute('/notifications');
  await advanceTime(1000);

  expect(getSavedBodies()).toMatchObject([{ sections: { summary: 'Written on the train.' } }]);
});

test("after a conflict, keeping this version saves it over the other device's", async () => {
  stubApi('saveResume', (request) => {
    if (request.body.baseVersion === 7) return acceptSave(request);
    throw new StubError(409, 'resume_version_conflict', { version: 7 });
  });
  await openResume();
  await fillField('Summary', 'Mine.');
  await advanceTime(1000);

  await pressButton('Keep this version');
  await advanceTime(1000);

  expect(await screen.findByText('All changes saved')).toBeOnTheScreen();
});

test('heads the preview with the candidate’s name', async () => {
  await openResume();

  fireEvent.press(screen.getByRole('radio', { name: 'Preview' }));

  expect(screen.getByText('Lin Yue')).toBeOnTheScreen();
});

test('moves an entry up', async () => {
  await openResume();

  await pressButton('Reorder');
  await pressButton('Move Intern up');
  await advanceTime(1000);

  expect(getSavedBodies()[0].sections.experience.map(({ title }) => title)).toEqual([
    'Intern',
    'Developer',
  ]);
});

test('adds a pasted list of skills without its duplicates', async () => {
  await openResume();

  await fillField('Add skills', 'sql， Go、Redis; go');
  await pressButton('Add');
  await advanceTime(1000);

  expect(getSavedBodies()[0].sections.skills).toEqual(['SQL', 'Go', 'Redis']);
});

test('an entry that was opened but not edited is not added', async () => {
  await openResume();

  await pressButton('Add a project');
  await pressButton('Done');
  await advanceTime(1000);

  expect(getSavedBodies()).toEqual([]);
});

test('offers Retry when the resume cannot be loaded', async () => {
  stubApiError('getResume', 400, 'invalid_request');

  await renderRoute('/resume');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the editor names the next empty section', async () => {
  await openResume();

  expect(screen.getByText('Next: Education')).toBeOnTheScreen();
});

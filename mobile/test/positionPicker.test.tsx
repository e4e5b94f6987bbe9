import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { stubApi, stubApiError, stubApiPending } from './support/api';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { nursePosition } from './support/reports';

const welderPosition = {
  ...nursePosition,
  id: 'welder-id',
  title: { en: 'Pipe Welder', zh: '管道焊工' },
  industry: 'manufacturing',
  aliases: [],
};

async function renderPicker() {
  stubApi('listPositions', [nursePosition, welderPosition]);
  await renderRoute('/positions');
  await screen.findByText('Pipe Welder');
}

test('lists a position with its question count', async () => {
  await renderPicker();

  expect(screen.getByRole('button', { name: 'ICU Nurse, 96 questions' })).toBeOnTheScreen();
});

test('lists recent positions with their industry', async () => {
  stubApi('listRecentPositions', [nursePosition]);

  await renderPicker();

  const name = 'ICU Nurse, Healthcare · 96 questions';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

describe('on a narrow phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, width: 320 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('a search result shows its industry without the question count', async () => {
    await renderPicker();

    await fillField('Search job titles', 'welder');

    expect(screen.getByRole('button', { name: /^Pipe Welder/ })).toHaveTextContent(
      /Manufacturing$/,
    );
  });
});

test('filters by industry', async () => {
  await renderPicker();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Healthcare' }));
  await advanceTime(0);

  expect(screen.queryByText('Pipe Welder')).toBeNull();
});

test('finds a position by its title in the other language', async () => {
  await renderPicker();

  await fillField('Search job titles', '焊工');

  expect(screen.getAllByRole('button', { name: /questions$/ })).toHaveLength(1);
});

test('corrects a typo once typing pauses', async () => {
  await renderPicker();

  await fillField('Search job titles', 'weldr');
  await advanceTime(250);

  expect(await screen.findByText('Pipe Welder')).toBeOnTheScreen();
});

test('offers the whole list when nothing matches', async () => {
  await renderPicker();
  await fillField('Search job titles', 'xyzzy');
  await advanceTime(250);

  await pressButton('Browse all positions');

  expect(await screen.findByText('ICU Nurse')).toBeOnTheScreen();
});

test('opens Interview Prep', async () => {
  await renderPicker();

  await pressButton(/ICU Nurse/);

  expect(getPathname()).toBe('/interviews/new');
});

test('shows the stored list after a restart', async () => {
  await renderPicker();
  await advanceTime(10);
  screen.unmount();
  await AsyncStorage.removeItem('queryCache');
  stubApiPending('listPositions');

  await renderRoute('/positions');

  expect(await screen.findByText('Pipe Welder')).toBeOnTheScreen();
});

test('offers Retry when the list fails to load', async () => {
  stubApiError('listPositions', 400, 'invalid_request');
  await renderRoute('/positions');
  await screen.findByText('We couldn’t load this');
  stubApi('listPositions', [nursePosition]);

  await pressButton('Retry');

  expect(await screen.findByText('ICU Nurse')).toBeOnTheScreen();
});

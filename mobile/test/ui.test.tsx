import { ApiError } from '@spotlit/common/api/errors';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmProvider, useConfirm } from '@/components/ui/ConfirmProvider';
import { QueryState } from '@/components/ui/QueryState';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { DeviceAdaptersContext } from '@/devices/DeviceAdapters';
import { restoreLanguage } from '@/i18n/language';

import { createFakeDevices } from './support/devices';

function renderComponent(element: ReactElement) {
  render(<DeviceAdaptersContext value={createFakeDevices()}>{element}</DeviceAdaptersContext>);
}

beforeAll(restoreLanguage);

test('Button ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  renderComponent(<Button title="Pay" onPress={onPress} />);

  await act(async () => {
    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('Button is not busy while it awaits a confirmation', async () => {
  function DeleteButton() {
    const confirm = useConfirm();
    return (
      <Button title="Delete" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })} />
    );
  }
  renderComponent(
    <ConfirmProvider>
      <DeleteButton />
    </ConfirmProvider>,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Delete' })));

  expect(screen.getByLabelText('Delete', { includeHiddenElements: true })).not.toBeBusy();
});

describe('TextField', () => {
  function renderField(length: number) {
    renderComponent(
      <TextField multiline label="Summary" maxLength={2000} value={'a'.repeat(length)} />,
    );
  }

  test('shows no counter far from its limit', () => {
    renderField(1499);

    expect(screen.queryByText('1499/2000')).not.toBeOnTheScreen();
  });

  test('counts the last 500 characters', () => {
    renderField(1500);

    expect(screen.getByText('1500/2000')).toBeOnTheScreen();
  });
});

test('Stepper stops at its maximum', () => {
  renderComponent(<Stepper label="Questions" value={15} min={3} max={15} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Questions' })).toBeDisabled();
});

test.each([
  [72, 'Score 72 out of 100, Strong'],
  [null, 'Not scored'],
])('ScoreRing describes %s', (score, expectedLabel) => {
  renderComponent(<ScoreRing score={score} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('QueryState', () => {
  function renderQuery(state: { data?: string; error?: ApiError; isPaused?: boolean }) {
    const query = { data: undefined, error: null, isPaused: false, refetch: jest.fn(), ...state };
    renderComponent(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
    return query;
  }

  test('shows a skeleton while loading', () => {
    renderQuery({});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('explains a query that waits for the network', () => {
    renderQuery({ isPaused: true });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('refetches on Retry', () => {
    const query = renderQuery({ error: new ApiError('timeout', '') });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps cached data after a network error', () => {
    renderQuery({ data: 'Cached report', error: new ApiError('network_error', '') });

    expect(screen.getByText('Cached report')).toBeOnTheScreen();
  });

  test('hides cached data after a 404', () => {
    renderQuery({ data: 'Cached report', error: new ApiError('not_found', '', 404) });

    expect(screen.queryByText('Cached report')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import type { FakeDevices } from './devices';
import { INTERVIEW_ID } from './interviewServer';
import { advanceTime, pressButton, renderRoute } from './renderRoute';

export const ALL_RETRIES_MS = 60_000;
export const INTERVIEW_HREF = `/interviews/${INTERVIEW_ID}`;

export async function openInterview(devices?: FakeDevices): Promise<FakeDevices> {
  const rendered = await renderRoute(INTERVIEW_HREF, { devices });
  await advanceTime(100);
  return rendered.devices;
}

/** Kills the app and launches it again on the interview. */
export async function restartApp(devices: FakeDevices): Promise<void> {
  screen.unmount();
  await openInterview(devices);
}

export async function startRecording(seconds: number): Promise<void> {
  await pressButton('Start recording');
  await advanceTime(seconds * 1000);
}

export async function recordTake(seconds = 6): Promise<void> {
  await startRecording(seconds);
  await pressButton('Stop recording');
}

export async function answerQuestions(questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index += 1) {
    await recordTake();
    await pressButton('Submit answer');
  }
}

/** Records all three answers and presses Finish with no connection. */
export async function finishOffline(): Promise<FakeDevices> {
  const devices = await openInterview();
  await devices.network.setOnline(false);
  await answerQuestions(3);
  await pressButton('Finish');
  return devices;
}

export async function reconnect(devices: FakeDevices): Promise<void> {
  await devices.network.setOnline(true);
  await advanceTime(ALL_RETRIES_MS);
}

export function listDeletedLocations({ files }: FakeDevices): string[] {
  return (files.deleteFile as jest.Mock).mock.calls.map(([file]) => file.location);
}

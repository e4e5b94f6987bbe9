import { focusManager, onlineManager } from '@tanstack/react-query';

import { createTaskRunner } from './createTaskRunner';
import type { QueueContext } from './queueContext';
import { useQueueStore } from './queueStore';
import { syncInterview } from './syncInterview';
import { transcribeAnswers } from './transcribeAnswers';

const isConnected = () => onlineManager.isOnline() && focusManager.isFocused();

/** Processes the signed-in user's queue. Returns a function that stops it. */
export function startAnswerQueue(
  dependencies: Omit<QueueContext, 'signal' | 'isConnected'>,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  const context = { ...dependencies, signal, isConnected };
  const runTranscription = createTaskRunner(() => transcribeAnswers(context), signal);
  const syncRunners = new Map<string, () => void>();

  function processInterview(interviewId: string): void {
    const runSync =
      syncRunners.get(interviewId) ??
      createTaskRunner(() => syncInterview(context, interviewId), signal);
    syncRunners.set(interviewId, runSync);
    runTranscription();
    runSync();
  }

  function processAllInterviews(): void {
    Object.keys(useQueueStore.getState().interviews).forEach(processInterview);
  }

  const unsubscribers = [
    onlineManager.subscribe((isOnline) => isOnline && processAllInterviews()),
    focusManager.subscribe((isFocused) => isFocused && processAllInterviews()),
    useQueueStore.subscribe(({ interviews }, previous) => {
      for (const [interviewId, { revision }] of Object.entries(interviews)) {
        const previousRevision = previous.interviews[interviewId]?.revision ?? 0;
        if (revision > previousRevision) processInterview(interviewId);
      }
    }),
  ];
  processAllInterviews();

  return () => {
    controller.abort();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

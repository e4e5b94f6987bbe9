import type { ReactElement } from 'react';

import { RECOGNIZER_MODE_KEY, TRANSCRIPT_KEY } from './devices/recording/recognizer';

/** Sets what the preview's recognizer returns for the answers that are submitted next. */
export function RecognizerSettings(): ReactElement {
  return (
    <div style={{ display: 'grid', gap: 6, paddingBottom: 10 }}>
      <label>
        Speech recognition{' '}
        <select
          defaultValue={localStorage.getItem(RECOGNIZER_MODE_KEY) ?? 'available'}
          onChange={({ target }) => localStorage.setItem(RECOGNIZER_MODE_KEY, target.value)}
        >
          <option value="available">Works</option>
          <option value="failing">Fails</option>
          <option value="downloadable">Needs a download</option>
          <option value="unavailable">Unavailable</option>
        </select>
      </label>
      <textarea
        aria-label="Transcript of the next answer"
        placeholder="Transcript of the next answer. If empty, a sample that fits the question and the length of the recording is used."
        rows={6}
        defaultValue={localStorage.getItem(TRANSCRIPT_KEY) ?? ''}
        onChange={({ target }) => localStorage.setItem(TRANSCRIPT_KEY, target.value)}
      />
    </div>
  );
}

import { colors, radii } from '@spotlit/common/tokens';
import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';

import { useSignInStore } from '@/stores/signIn';

import { RecognizerSettings } from './RecognizerSettings';

/** Shows the text message that the dev server printed instead of sending. */
function LatestMessage({ apiUrl }: { apiUrl: string }) {
  const codeRequest = useSignInStore((signIn) => signIn.codeRequest);
  const [text, setText] = useState<string>();

  useEffect(() => {
    if (!codeRequest) return;
    void fetch(`${apiUrl}/dev/sms-messages?phone=${encodeURIComponent(codeRequest.phone)}`)
      .then((response) => response.json())
      .then((messages: { text: string }[]) => setText(messages[0]?.text));
  }, [apiUrl, codeRequest]);

  return <p>{text}</p>;
}

export function DevPanel({ apiUrl }: { apiUrl: string }): ReactElement | null {
  const isAwaitingCode = useSignInStore((signIn) => signIn.codeRequest !== null);
  if (localStorage.getItem('preview.hidePanel')) return null;
  return (
    <details open={isAwaitingCode} style={panelStyle}>
      <summary>Dev</summary>
      {isAwaitingCode ? <LatestMessage apiUrl={apiUrl} /> : <RecognizerSettings />}
    </details>
  );
}

const panelStyle: CSSProperties = {
  position: 'fixed',
  top: 0,
  right: 0,
  maxWidth: 220,
  padding: '2px 10px',
  borderBottomLeftRadius: radii.input,
  background: colors.overlay,
  color: colors.textMuted,
  font: '12px system-ui',
};

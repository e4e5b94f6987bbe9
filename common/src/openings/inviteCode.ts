const CODE_IN_LINK = /\/INVITE\/([0-9A-Z]{8})\b/;
const BARE_CODE = /^[0-9A-Z]{8}$/;

/** Reads a typed code, or the code of a pasted link or message. */
export function parseInviteCode(input: string): string | undefined {
  const text = input.normalize('NFKC').toUpperCase();
  return CODE_IN_LINK.exec(text)?.[1] ?? BARE_CODE.exec(text.replace(/[\s-]/g, ''))?.[0];
}

export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`;
}

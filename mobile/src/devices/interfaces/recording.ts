/** The devices that record an interview answer. */
export type Recording = Record<string, never>;

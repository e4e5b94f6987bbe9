export const MAX_NOTE_LENGTH = 2000;

export const RATINGS = [1, 2, 3, 4, 5];

import { cursorPagination } from '../api/queryClient';

/** The generated infinite options declare a `select` whose unresolved type would become the data's. */
export const typedCursorPagination = { ...cursorPagination, select: undefined };

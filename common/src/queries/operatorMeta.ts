import type { MutationMeta } from '@tanstack/react-query';

/** Every operator query has the topic `operations`. */
export const OPERATOR_ACTION_META: MutationMeta = { invalidates: ['operations'] };

export const OPERATOR_FORM_META: MutationMeta = { ...OPERATOR_ACTION_META, hasInlineError: true };

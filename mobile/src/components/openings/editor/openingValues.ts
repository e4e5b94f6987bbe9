import type { Language, Opening, OpeningUpdate } from '@spotlit/common/api';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { object, string, type AnyObjectSchema } from 'yup';

export type OpeningValues = Required<OpeningUpdate> & {
  /** For a new opening it is chosen here, so that a repeated save creates no second one. */
  id: string;
  positionId: string;
};

const DEFAULT_QUESTION_COUNT = 5;

export function createEmptyValues(language: Language): OpeningValues {
  return {
    id: randomUUID(),
    positionId: '',
    title: '',
    cityCode: '',
    description: '',
    language,
    questionCount: DEFAULT_QUESTION_COUNT,
    deadline: null,
    customQuestions: [],
  };
}

export function getOpeningValues(opening: Opening): OpeningValues {
  const { id, title, description, language, questionCount, deadline, customQuestions } = opening;
  const references = { positionId: opening.position.id, cityCode: opening.city.code };
  return {
    id,
    title,
    description,
    language,
    questionCount,
    deadline,
    customQuestions,
    ...references,
  };
}

/** A deadline that has passed is valid only if it is `savedDeadline`. */
export function createOpeningSchema(t: TFunction, savedDeadline: string | null): AnyObjectSchema {
  const requiredText = string().trim().required(t('common.required'));
  return object({
    positionId: requiredText,
    title: requiredText,
    cityCode: requiredText,
    deadline: string()
      .nullable()
      .test(
        'future',
        t('errors.deadline_in_past'),
        (deadline) => !deadline || deadline === savedDeadline || new Date(deadline) > new Date(),
      ),
  });
}

import type { Answer } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

/** Per point of window height: the Latin characters that leave room for the interviewer. */
const TITLE_CHARACTERS_PER_POINT = 0.12;
const WIDE_CHARACTER = /[\u3000-\uffff]/g;

/** A Chinese character is about twice as wide as a Latin one. */
function measureWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

interface QuestionTextProps {
  answer: Answer;
  isCompact?: boolean;
}

export function QuestionText({ answer, isCompact }: QuestionTextProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fitsAsTitle = measureWidth(answer.question) <= height * TITLE_CHARACTERS_PER_POINT;
  const competency = t(`labels.competency.${answer.competency}`);
  return (
    <Column gap="xs">
      <Text variant="label" color="brand">
        {answer.isCustom ? t('interview.room.customQuestion', { competency }) : competency}
      </Text>
      <Text variant={fitsAsTitle && !isCompact ? 'title' : 'heading'} testID="question">
        {answer.question}
      </Text>
    </Column>
  );
}

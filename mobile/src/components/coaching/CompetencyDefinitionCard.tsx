import type { CompetencyDefinition } from '@spotlit/common/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/i18n/language';

const MAX_SCORE = 100;

/** A competency's definition. It expands to the five levels and the advice. */
export function CompetencyDefinitionCard({
  definition,
}: {
  definition: CompetencyDefinition;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { levels } = definition;

  return (
    <Card variant="secondary">
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <Column gap="xs" fill>
            <Text variant="bodyStrong">{t(`labels.competency.${definition.competency}`)}</Text>
            <Text variant="small" color="muted">
              {definition.definition[language]}
            </Text>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          {levels.map(({ level, minScore, anchor }, index) => (
            <Column key={level} gap="xs">
              <Text variant="captionStrong" color="brand">
                {t('coaching.scoring.level', {
                  level,
                  min: minScore,
                  max: (levels[index + 1]?.minScore ?? MAX_SCORE + 1) - 1,
                })}
              </Text>
              <Text variant="small" color="secondary">
                {anchor[language]}
              </Text>
            </Column>
          ))}
          <Notice
            tone="brand"
            icon="bulb"
            title={t('coaching.scoring.advice')}
            message={definition.advice[language]}
          />
        </>
      )}
    </Card>
  );
}

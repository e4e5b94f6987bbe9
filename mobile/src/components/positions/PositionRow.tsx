import type { PositionSummary } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/i18n/language';

import { INDUSTRY_ICONS } from './industryIcons';

/** Below this window width, the industry and the question count do not fit on one line. */
const MIN_FULL_SUBTITLE_WIDTH = 360;

interface PositionRowProps {
  position: PositionSummary;
  /** Set where no industry header stands above the row. */
  showsIndustry: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function PositionRow({
  position,
  showsIndustry,
  isSelected,
  onPress,
}: PositionRowProps): ReactElement {
  const { t } = useTranslation();
  const title = position.title[useLanguage()];
  const questionCount = t('positions.questionCount', { count: position.questionCount });
  const industry = t(`labels.industry.${position.industry}`);
  const subtitle = showsIndustry ? `${industry} · ${questionCount}` : questionCount;
  const isNarrow = useWindowDimensions().width < MIN_FULL_SUBTITLE_WIDTH;
  return (
    <ListRow
      title={title}
      subtitle={showsIndustry && isNarrow ? industry : subtitle}
      icon={INDUSTRY_ICONS[position.industry]}
      trailing={isSelected ? <Icon name="checkmark-circle" size={22} color="brand" /> : null}
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={onPress}
    />
  );
}

import type { PriceList } from '@spotlit/common/api';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';

type Pack = PriceList['quotaPacks'][number];

interface QuotaPackOptionProps {
  pack: Pack;
  /** The highest price of one download among the packs. */
  baseUnitFen: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function QuotaPackOption({
  pack,
  baseUnitFen,
  isSelected,
  onSelect,
}: QuotaPackOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const unitFen = pack.amountFen / pack.downloadCount;
  const savingRatio = 1 - unitFen / baseUnitFen;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'brand' : 'muted'}
      />
      <Column gap="none" fill>
        <Text variant="bodyStrong">{t('orders.downloads', { total: pack.downloadCount })}</Text>
        <Text variant="small" color="muted">
          {t('orders.quota.each', { amount: formatMoney(Math.round(unitFen)) })}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        <Text variant="heading" tabular>
          {formatMoney(pack.amountFen)}
        </Text>
        {savingRatio >= 0.01 && (
          <Text variant="captionStrong" color="success">
            {t('orders.quota.saving', { percent: formatPercent(savingRatio) })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandFill },
});

import type { Language } from '@spotlit/common/api';
import type { Point, RadarAxis } from '@spotlit/common/reports/radar';
import { spacing } from '@spotlit/common/tokens';
import type { ViewStyle } from 'react-native';

interface RadarLayout {
  center: Point;
  radius: number;
  /** Side labels stand above or below their axes, where labels beside them leave too little room. */
  isStacked: boolean;
  bottomMargin: number;
}

interface LabelLayout {
  frame: ViewStyle;
  align: 'left' | 'center' | 'right';
}

export const LABEL_HEIGHT = 56;
const MAX_RADIUS = 110;
const MIN_RADIUS = 70;
const VERTICAL_MARGIN = 46;
const SIDE_LABEL_WIDTHS = { en: 86, zh: 68 };
const SIDE_LABEL_SHIFT = 0.12;
/** With more axes, stacked labels would overlap. */
const MAX_STACKED_AXES = 6;
const STACKED_RADIUS_FRACTION = 0.29;
const STACKED_LABEL_WIDTH = 94;
const STACKED_LABEL_GAP = 12;

export function getRadarLayout(width: number, axisCount: number, language: Language): RadarLayout {
  const sideRadius = Math.min(MAX_RADIUS, width / 2 - SIDE_LABEL_WIDTHS[language]);
  const isStacked = sideRadius < MIN_RADIUS && axisCount <= MAX_STACKED_AXES;
  const radius = isStacked ? width * STACKED_RADIUS_FRACTION : sideRadius;
  return {
    center: { x: width / 2, y: radius + VERTICAL_MARGIN },
    radius,
    isStacked,
    bottomMargin: isStacked ? LABEL_HEIGHT + spacing.xs : VERTICAL_MARGIN,
  };
}

function getStackedFrame({ end, labelSide }: RadarAxis, center: Point): ViewStyle {
  const column = { [labelSide]: spacing.xs, width: STACKED_LABEL_WIDTH };
  return Math.round(end.y - center.y) > 0
    ? { ...column, top: end.y + STACKED_LABEL_GAP }
    : { ...column, top: end.y - spacing.xs - LABEL_HEIGHT, justifyContent: 'flex-end' };
}

export function getLabelLayout(axis: RadarAxis, { center, isStacked }: RadarLayout): LabelLayout {
  const { x, y } = axis.labelAnchor;
  if (axis.labelSide === 'top') {
    return {
      align: 'center',
      frame: { left: 0, right: 0, top: y - LABEL_HEIGHT, justifyContent: 'flex-end' },
    };
  }
  if (axis.labelSide === 'bottom') return { align: 'center', frame: { left: 0, right: 0, top: y } };
  if (isStacked) return { align: 'center', frame: getStackedFrame(axis, center) };

  // The higher or lower an axis ends, the further its label moves to clear the outer ring.
  const top = y + (y - center.y) * SIDE_LABEL_SHIFT - LABEL_HEIGHT / 2;
  const row = { top, justifyContent: 'center' } as const;
  return axis.labelSide === 'right'
    ? { align: 'left', frame: { ...row, left: x, right: spacing.xs } }
    : { align: 'right', frame: { ...row, left: spacing.xs, right: 2 * center.x - x } };
}

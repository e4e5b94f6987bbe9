import type { CompetencyScore } from '@spotlit/common/api';
import { buildRadarGeometry } from '@spotlit/common/reports/radar';
import { getScoreTone } from '@spotlit/common/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const WIDTH = 380;
const HEIGHT = 204;
const CENTER = { x: WIDTH / 2, y: HEIGHT / 2 };
const RADIUS = 72;
const LINE_HEIGHT = 15;
const TEXT_ANCHORS = { top: 'middle', right: 'start', bottom: 'middle', left: 'end' } as const;
const BASELINE_SHIFT = 9;

export function RadarChart({ scores }: { scores: CompetencyScore[] }): ReactElement {
  const { t } = useTranslation();
  const entries = scores.map(({ competency, score }) => ({
    score,
    label: t(`labels.competency.${competency}`),
  }));
  const { axes, rings, polygon } = buildRadarGeometry(entries, CENTER, RADIUS);
  const description = entries.map(({ label, score }) => `${label} ${score}`).join(', ');

  return (
    <svg
      role="img"
      aria-label={t('reports.radarLabel', { scores: description })}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      className="w-full overflow-visible text-caption"
    >
      {rings.map((points) => (
        <polygon key={points} points={points} className="fill-none stroke-line" />
      ))}
      <polygon
        points={polygon}
        strokeLinejoin="round"
        className="fill-brand/30 stroke-brand stroke-2"
      />
      {axes.map(({ label, score, end, scorePoint, labelAnchor, labelSide }) => {
        const isStacked = TEXT_ANCHORS[labelSide] !== 'middle';
        // Text is drawn above its baseline, so a label below the centre moves down to clear the chart.
        const baselineY = labelAnchor.y + BASELINE_SHIFT * Math.max(0, (end.y - CENTER.y) / RADIUS);
        return (
          <g key={label} data-tone={getScoreTone(score)}>
            <line x1={CENTER.x} y1={CENTER.y} x2={end.x} y2={end.y} className="stroke-line" />
            <circle cx={scorePoint.x} cy={scorePoint.y} r={3.5} className="fill-tone" />
            <text
              x={labelAnchor.x}
              y={baselineY}
              textAnchor={TEXT_ANCHORS[labelSide]}
              className="fill-secondary"
            >
              {label}
              <tspan
                {...(isStacked ? { x: labelAnchor.x, dy: LINE_HEIGHT } : { dx: 5 })}
                className="fill-tone-text font-semibold"
              >
                {score}
              </tspan>
            </text>
          </g>
        );
      })}
    </svg>
  );
}

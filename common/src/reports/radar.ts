export interface Point {
  x: number;
  y: number;
}

export interface RadarAxis {
  end: Point;
  scorePoint: Point;
  /** Just outside `end`. A label grows away from the centre, toward `labelSide`. */
  labelAnchor: Point;
  labelSide: 'top' | 'right' | 'bottom' | 'left';
}

interface RadarGeometry<Entry> {
  axes: (Entry & RadarAxis)[];
  /** SVG `points` values. `rings` is outermost first. */
  rings: string[];
  polygon: string;
}

/** With fewer competencies than this, bars replace the radar. */
export const MIN_RADAR_AXES = 3;

const RING_FRACTIONS = [1, 0.75, 0.5, 0.25];
const LABEL_GAP = 12;

export function formatSvgPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

function getLabelSide(index: number, axisCount: number): RadarAxis['labelSide'] {
  if (index === 0) return 'top';
  if (index === axisCount / 2) return 'bottom';
  return index < axisCount / 2 ? 'right' : 'left';
}

/** Lays out one axis per entry, with its score from 0 to 100, clockwise from the top. */
export function buildRadarGeometry<Entry extends { score: number }>(
  entries: Entry[],
  center: Point,
  radius: number,
): RadarGeometry<Entry> {
  function getPoint(index: number, distance: number): Point {
    const angle = (2 * Math.PI * index) / entries.length;
    return { x: center.x + distance * Math.sin(angle), y: center.y - distance * Math.cos(angle) };
  }

  const axes = entries.map((entry, index) => ({
    ...entry,
    end: getPoint(index, radius),
    scorePoint: getPoint(index, (radius * entry.score) / 100),
    labelAnchor: getPoint(index, radius + LABEL_GAP),
    labelSide: getLabelSide(index, entries.length),
  }));
  return {
    axes,
    rings: RING_FRACTIONS.map((fraction) =>
      formatSvgPoints(entries.map((_, index) => getPoint(index, radius * fraction))),
    ),
    polygon: formatSvgPoints(axes.map(({ scorePoint }) => scorePoint)),
  };
}

import type { CourseCover } from '../api/generated';

interface MotifColors {
  light: string;
  accent: string;
  dark: string;
}

const drawShape = (path: string, color: string) => `<path d="${path}" fill="${color}"/>`;

const drawLine = (path: string, color: string, width = 5) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const drawDisc = (x: number, y: number, radius: number, color: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

const drawBox = (x: number, y: number, width: number, height: number, color: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="7" fill="${color}"/>`;

const drawStar = (transform: string, color: string) =>
  `<path transform="${transform}" d="M0-40 12-15 39-12 19 7 24 34 0 21-24 34-19 7-39-12-12-15z" fill="${color}" stroke="${color}" stroke-width="8" stroke-linejoin="round"/>`;

/** Each motif is a list of SVG elements in a 100 × 100 box. */
export const COVER_MOTIFS: Record<CourseCover['motif'], (colors: MotifColors) => string[]> = {
  speech: ({ light, accent, dark }) => [
    drawBox(38, 42, 60, 40, accent),
    drawShape('M72 80h16v15z', accent),
    drawBox(2, 10, 70, 48, light),
    drawShape('M14 56h20L14 74z', light),
    drawLine('M16 27h42M16 41h26', dark),
  ],
  star: ({ light, accent }) => [
    drawStar('translate(46 56)', light),
    drawStar('translate(46 56) scale(.45)', accent),
    drawStar('translate(88 16) scale(.28)', accent),
    drawStar('translate(10 14) scale(.16)', light),
  ],
  document: ({ light, accent, dark }) => [
    drawBox(14, 4, 66, 88, light),
    drawDisc(33, 26, 9, accent),
    drawLine('M50 21h18M50 32h11M26 50h42M26 62h32M26 74h22', dark, 4),
    drawDisc(78, 78, 18, accent),
    drawLine('m69 78 7 7 12-14', dark),
  ],
  clock: ({ light, accent, dark }) => [
    drawLine('M40 5h20M50 5v12M80 22l6-6', accent, 8),
    drawDisc(50, 56, 41, light),
    drawShape('M50 56V24a32 32 0 0 1 28 48z', accent),
    drawLine('M50 32v24l17 10', dark),
    drawDisc(50, 56, 5, dark),
  ],
  calendar: ({ light, accent, dark }) => [
    drawBox(8, 14, 84, 78, light),
    drawShape('M8 37V21q0-7 7-7h70q7 0 7 7v16z', accent),
    drawLine('M30 7v15M70 7v15', dark, 6),
    drawLine('M25 54h4M48 54h4M71 54h4M25 74h4M48 74h4', dark, 7),
    drawDisc(73, 74, 10, accent),
  ],
  target: ({ light, accent, dark }) => [
    drawDisc(46, 55, 42, light),
    drawDisc(46, 55, 30, accent),
    drawDisc(46, 55, 18, light),
    drawDisc(46, 55, 8, dark),
    drawLine('M46 55 86 15', dark),
    drawShape('M77 24V11L88 0v13h13L90 24z', accent),
  ],
  scales: ({ light, accent }) => [
    drawLine('M50 14v76M30 91h40M18 26h64', light, 7),
    drawLine('M3 60 18 27l15 33M67 60l15-33 15 33', light, 3),
    drawShape('M0 59h36a18 16 0 0 1-36 0M64 59h36a18 16 0 0 1-36 0', accent),
    drawDisc(50, 24, 9, accent),
  ],
  shield: ({ light, accent, dark }) => [
    drawShape('M50 3 89 17v31q0 35-39 50Q11 83 11 48V17z', light),
    drawShape('M50 15 78 25v23q0 26-28 38Q22 74 22 48V25z', accent),
    drawLine('m36 49 10 11 19-22', dark, 7),
  ],
  people: ({ light, accent }) => [
    drawDisc(19, 37, 11, accent),
    drawDisc(81, 37, 11, accent),
    drawShape('M0 80v-8a19 19 0 0 1 38 0v8zM62 80v-8a19 19 0 0 1 38 0v8z', accent),
    drawDisc(50, 29, 17, light),
    drawShape('M22 90V79a28 28 0 0 1 56 0v11z', light),
  ],
  bulb: ({ light, accent, dark }) => [
    drawDisc(50, 43, 29, light),
    drawBox(36, 58, 28, 20, light),
    drawLine('M39 85h22M44 95h12', accent, 7),
    drawLine('M50 72V52l-9-9m9 9 9-9', dark, 4),
    drawLine('M50 0v5M16 12l6 6M84 12l-6 6M3 43h8M89 43h8', accent),
  ],
  chart: ({ light, accent }) => [
    drawBox(8, 68, 23, 26, light),
    drawBox(38, 54, 23, 40, light),
    drawBox(68, 36, 23, 58, accent),
    drawLine('m10 50 24-22 14 9L82 9M67 8h16v15', light, 6),
  ],
  compass: ({ light, accent, dark }) => [
    drawDisc(50, 50, 46, light),
    drawDisc(50, 50, 37, dark),
    drawLine('M50 19v4M50 77v4M19 50h4M77 50h4', light, 3),
    drawShape('M72 28 58 58 42 42z', accent),
    drawShape('M28 72 42 42l16 16z', light),
    drawDisc(50, 50, 4, dark),
  ],
  book: ({ light, accent, dark }) => [
    drawBox(0, 25, 100, 62, accent),
    drawShape('M8 16q24-5 40 7v57q-16-10-40-6zM92 16q-24-5-40 7v57q16-10 40-6z', light),
    drawLine('M18 32q11-1 20 4M18 45q11-1 20 4M18 58q11-1 20 4', dark, 3),
    drawShape('M68 16l14-2v35l-7-5-7 7z', dark),
  ],
  magnifier: ({ light, accent, dark }) => [
    drawLine('m66 66 23 23', accent, 14),
    drawDisc(41, 41, 37, light),
    drawDisc(41, 41, 27, dark),
    drawLine('m28 42 10 10 17-20', accent, 6),
  ],
  envelope: ({ light, accent, dark }) => [
    drawBox(3, 24, 88, 62, light),
    drawLine('m14 36 33 25 33-25', dark),
    drawDisc(86, 25, 14, accent),
    drawDisc(86, 25, 5, dark),
  ],
  flag: ({ light, accent, dark }) => [
    drawShape('M46 94 74 52l26 42z', dark),
    drawShape('M2 94 43 38l41 56z', light),
    drawShape('M44 4h34l-9 11 9 11H44z', accent),
    drawLine('M43 42V4', light, 4),
    drawLine('m38 88 14-12-14-9 7-10', dark, 3),
  ],
  coins: ({ light, accent, dark }) => [
    drawLine('M10 88h38M10 73h38M10 58h38M10 43h30', light, 12),
    drawDisc(66, 44, 33, accent),
    drawLine('m55 27 11 15 11-15M66 42v21M55 44h22M55 54h22', dark, 4),
  ],
  heart: ({ light, accent, dark }) => [
    drawShape('M50 92C-22 46 14-8 50 26 86-8 122 46 50 92z', light),
    drawDisc(28, 53, 6, accent),
    drawDisc(72, 53, 6, accent),
    drawLine('M36 41v3M64 41v3M39 57q11 12 22 0', dark),
  ],
  briefcase: ({ light, accent, dark }) => [
    drawLine('M35 28V14h30v14', accent, 7),
    drawBox(5, 26, 90, 62, light),
    drawLine('M14 51q36 13 72 0', dark, 3),
    drawBox(41, 47, 18, 21, accent),
  ],
  camera: ({ light, accent, dark }) => [
    drawShape('M68 45 99 28v48L68 59z', accent),
    drawBox(2, 22, 70, 60, light),
    drawDisc(37, 44, 10, dark),
    drawShape('M19 73a18 16 0 0 1 36 0z', dark),
    drawDisc(13, 33, 4, accent),
  ],
};

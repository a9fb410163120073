import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatProvinceStem, splitNameIntoLines } from '@/lib/catalog/shrine-labels';
import type { JpegBytes } from '@/services/photo-files';
import { drawJpeg } from './canvas-jpeg';

const WIDTH = 600;
const HEIGHT = 800;
const INK_COLOR = '#1B1715';
const STAMP_COLOR = '#D2452B';
const VARIANTS = [
  { tableColor: '#5B4332', paperColor: '#F7F1E2', angle: -0.018, date: '令和六年十一月三日' },
  { tableColor: '#2D3A55', paperColor: '#FBF8F0', angle: 0.014, date: '令和元年五月三日' },
  { tableColor: '#8C8A5E', paperColor: '#F2E7CD', angle: 0.026, date: '平成三十年四月八日' },
] as const;

type Context = CanvasRenderingContext2D;
/** `x` and `y` locate the centre of the first character. */
type Column = { x: number; y: number; fontSize: number };

function drawColumn(context: Context, text: string, { x, y, fontSize }: Column): void {
  context.font = `700 ${fontSize}px "Hiragino Mincho ProN", "Noto Serif CJK JP", serif`;
  [...text].forEach((character, index) => context.fillText(character, x, y + index * fontSize * 1.05));
}

function drawStamps(context: Context, provinceStem: string): void {
  context.fillStyle = context.strokeStyle = STAMP_COLOR;
  context.globalAlpha = 0.8;
  context.lineWidth = 10;
  context.strokeRect(-135, -125, 270, 270);
  const fontSize = 224 / provinceStem.length;
  drawColumn(context, provinceStem, { x: 60, y: -104 + fontSize / 2, fontSize });
  drawColumn(context, '一宮', { x: -60, y: -48, fontSize: 112 });
  context.lineWidth = 5;
  context.strokeRect(-222, 225, 84, 84);
  drawColumn(context, '社印', { x: -180, y: 250, fontSize: 34 });
  context.beginPath();
  context.arc(172, -235, 56, 0, 2 * Math.PI);
  context.stroke();
  context.globalAlpha = 1;
}

/** Draws a page of a 御朱印帳 on a table. Any integer `variantIndex` selects the colours, the angle and the date. */
export function drawSealPicture(shrine: Shrine, variantIndex: number): JpegBytes {
  const { tableColor, paperColor, angle, date } = VARIANTS[variantIndex % VARIANTS.length] ?? VARIANTS[0];
  const [name = ''] = splitNameIntoLines(shrine.nameJa);
  return drawJpeg(WIDTH, HEIGHT, (context) => {
    context.fillStyle = tableColor;
    context.fillRect(0, 0, WIDTH, HEIGHT);
    context.translate(WIDTH / 2, HEIGHT / 2);
    context.rotate(angle);
    context.fillStyle = paperColor;
    context.fillRect(-262, -368, 524, 736);
    context.textAlign = 'center';
    context.textBaseline = 'middle';
    drawStamps(context, formatProvinceStem(shrine));

    context.fillStyle = INK_COLOR;
    const fontSize = Math.min(124, 600 / name.length);
    drawColumn(context, name, { x: 0, y: -((name.length - 1) * fontSize * 1.05) / 2, fontSize });
    drawColumn(context, '奉拝', { x: 180, y: -268, fontSize: 62 });
    drawColumn(context, date, { x: -190, y: -170, fontSize: 40 });
  });
}

import type { ReactElement } from 'react';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import type { ShrineState } from '@/lib/notebook/flags';
import { MINCHO_FONT_FAMILY, type ColorName } from '@/tamagui.config';

const SEAL_COLORS: Record<ShrineState, { fill?: ColorName; text: ColorName }> = {
  seal: { fill: 'accent', text: 'onFilled' },
  visited: { fill: 'visitedTint', text: 'visited' },
  wanted: { fill: 'wantedTint', text: 'wantedText' },
  unmarked: { text: 'unmarked' },
};

// All coordinates are in a 100 × 100 view box.
const TEXT_COLUMN_HEIGHT = 72;
// The distance from the centre of an ideograph down to its baseline, as a fraction of the font size.
const BASELINE_OFFSET = 0.37;

type Props = {
  /** The old province without 国: two or three characters. */
  provinceStem: string;
  state: ShrineState;
  size: number;
};

/** The small form, for rows: the province in one column. */
export function ProvinceMark({ provinceStem, state, size }: Props): ReactElement {
  const palette = usePalette();
  const { fill, text } = SEAL_COLORS[state];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={{ flexShrink: 0 }}>
      <Rect
        x={1.5}
        y={1.5}
        width={97}
        height={97}
        rx={21}
        fill={fill ? palette[fill] : 'none'}
        stroke={palette[fill ?? 'divider']}
        strokeWidth={3}
      />
      <CharacterColumn text={provinceStem} x={50} color={palette[text]} />
    </Svg>
  );
}

/** The large form, read right to left: the province, then 一宮. */
export function ProvinceSeal({ provinceStem, state, size }: Props): ReactElement {
  const palette = usePalette();
  const { fill, text } = SEAL_COLORS[state];
  const color = palette[text];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={{ flexShrink: 0 }}>
      <Rect
        x={1}
        y={1}
        width={98}
        height={98}
        rx={13}
        fill={fill ? palette[fill] : 'none'}
        stroke={state === 'seal' ? palette.accent : color}
        strokeWidth={1.8}
        strokeDasharray={state === 'unmarked' ? '4 4' : undefined}
      />
      {state === 'seal' && (
        <Rect x={7} y={7} width={86} height={86} rx={8} fill="none" stroke={color} strokeWidth={1.6} />
      )}
      <CharacterColumn text={provinceStem} x={67.5} color={color} />
      <CharacterColumn text="一宮" x={32.5} color={color} />
    </Svg>
  );
}

function CharacterColumn({ text, x, color }: { text: string; x: number; color: string }): ReactElement[] {
  const cellHeight = TEXT_COLUMN_HEIGHT / text.length;
  const fontSize = cellHeight * 0.95;
  const top = (100 - TEXT_COLUMN_HEIGHT) / 2;
  return [...text].map((character, index) => (
    <SvgText
      key={index}
      x={x}
      y={top + cellHeight * (index + 0.5) + fontSize * BASELINE_OFFSET}
      fill={color}
      fontFamily={MINCHO_FONT_FAMILY}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {character}
    </SvgText>
  ));
}

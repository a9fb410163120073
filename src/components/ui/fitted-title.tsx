import clamp from 'lodash-es/clamp';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MinchoText } from './text';

const MIN_FONT_SIZE = 20;

type Props = { lines: readonly string[]; width: number; maxFontSize: number };

/**
 * A Mincho title sized so that its longest line fits `width`, between limits that follow the system text size.
 * Each Japanese character is one em wide.
 */
export function FittedTitle({ lines, width, maxFontSize }: Props): ReactElement {
  const longestLength = Math.max(...lines.map((line) => line.length));
  const { fontScale } = useWindowDimensions();
  const fontSize = clamp(Math.floor(width / longestLength), MIN_FONT_SIZE * fontScale, maxFontSize * fontScale);
  return (
    <MinchoText role="heading" allowFontScaling={false} fontSize={fontSize} lineHeight={Math.round(fontSize * 1.32)}>
      {lines.join('\n')}
    </MinchoText>
  );
}

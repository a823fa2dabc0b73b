import type { ReactElement } from 'react';
import { Path, Text, type TextAnchor } from 'react-native-svg';

import { semiBoldFont } from '@/src/themes/fonts';
import { useColors } from '@/src/themes/theme';

const LABEL_FONT_SIZE = 16;

interface DiagramLabelProps {
  x: number;
  y: number;
  anchor?: TextAnchor;
  children: string;
}

export function DiagramLabel({ x, y, anchor = 'middle', children }: DiagramLabelProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={LABEL_FONT_SIZE}
      fill={colors.onSurface}
      {...semiBoldFont}
    >
      {children}
    </Text>
  );
}

interface OutlineProps {
  d: string;
  fill?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** A path stroked in the text colour of the theme. */
export function Outline({ fill = 'none', strokeWidth = 2, ...pathProps }: OutlineProps): ReactElement {
  const colors = useColors();
  return (
    <Path
      fill={fill}
      stroke={colors.onSurface}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

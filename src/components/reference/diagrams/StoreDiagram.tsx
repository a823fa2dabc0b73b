import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { diagramColors } from '@/src/themes/diagramColors';
import { useColors } from '@/src/themes/theme';

import { DiagramLabel, Outline } from './diagramParts';

const WALLS_PATH = 'M8 150V44L78 4 148 44V150';
const SHELVES_PATH = 'M8 94H148M8 142H148';
const BUND_PATH = 'M3 150H153V176H3Z';
const SIGN_PATH = 'M78 15 95 45H61Z';
const EXCLAMATION_MARK_PATH = 'M78 26V35M78 40V40.5';
const PACK_X_POSITIONS = [24, 64, 104];
const SACKS_PATH = PACK_X_POSITIONS.map((x) => `M${x} 92l3-26-3-6h28l-3 6 3 26Z`).join('');
const CANS_PATH = PACK_X_POSITIONS.map((x) => `M${x} 140v-24l9-6v-5h10v5l9 6v24Z`).join('');

export function StoreDiagram(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Outline d={WALLS_PATH} strokeWidth={3} />
      <Outline d={SACKS_PATH} fill={diagramColors.sack} />
      <Outline d={CANS_PATH} fill={diagramColors.spray} />
      <Outline d={SHELVES_PATH} strokeWidth={3} />
      <Outline d={BUND_PATH} fill={colors.outlineVariant} strokeWidth={3} />
      <Path
        d={SIGN_PATH}
        fill={diagramColors.sign}
        stroke={diagramColors.onSign}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={EXCLAMATION_MARK_PATH} stroke={diagramColors.onSign} strokeWidth={3} strokeLinecap="round" />
      <DiagramLabel x={164} y={36} anchor="start">
        Warning sign
      </DiagramLabel>
      <DiagramLabel x={164} y={82} anchor="start">
        Powders
      </DiagramLabel>
      <DiagramLabel x={164} y={128} anchor="start">
        Liquids
      </DiagramLabel>
      <DiagramLabel x={164} y={169} anchor="start">
        Sealed bund
      </DiagramLabel>
    </>
  );
}

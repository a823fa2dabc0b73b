import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { diagramColors } from '@/src/themes/diagramColors';
import { useColors } from '@/src/themes/theme';

import { DiagramLabel, Outline } from './diagramParts';

const WATER_PATH = 'M0 146H70V180H0Z';
const BANK_PATH = 'M0 174H34Q46 174 54 162L84 122H280V180H0Z';
const BUFFER_EDGES_PATH = 'M84 26V122M176 50V122';
const BUFFER_ARROW_PATH = 'M87 102H173M95 96 87 102 95 108M165 96 173 102 165 108';
const PLANT_X_POSITIONS = [188, 208, 228, 248, 268];
const PLANTS_PATH = PLANT_X_POSITIONS.map((x) => `M${x} 122v-16m0 14l-7-10m7 10l7-10`).join('');

/** A cross-section of a watercourse, its bank, the unsprayed strip and the treated plants. */
function WatercourseCrossSection({ bufferLabel }: { bufferLabel: string }): ReactElement {
  const colors = useColors();
  return (
    <>
      <Rect x={84} y={50} width={92} height={72} fill={colors.successContainer} />
      <Path d={WATER_PATH} fill={diagramColors.water} />
      <Path d={BANK_PATH} fill={diagramColors.soil} />
      <Path d={PLANTS_PATH} fill="none" stroke={diagramColors.plant} strokeWidth={3} strokeLinecap="round" />
      <Outline d={BUFFER_EDGES_PATH} strokeDasharray="4 5" />
      <Outline d={BUFFER_ARROW_PATH} />
      <DiagramLabel x={84} y={17}>
        Top of bank
      </DiagramLabel>
      <DiagramLabel x={130} y={70}>
        {bufferLabel}
      </DiagramLabel>
      <DiagramLabel x={130} y={89}>
        No spray
      </DiagramLabel>
      <DiagramLabel x={28} y={139}>
        Water
      </DiagramLabel>
    </>
  );
}

function SprayFans({ d }: { d: string }): ReactElement {
  return <Path d={d} fill={diagramColors.spray} fillOpacity={0.75} />;
}

export function BufferZoneDiagram(): ReactElement {
  const boomPath = 'M196 58H278M203 58V66M253 58V66';
  return (
    <>
      <WatercourseCrossSection bufferLabel="Buffer" />
      <SprayFans d="M203 68 179 104H227ZM253 68 229 104H277Z" />
      <Outline d={boomPath} strokeWidth={4} />
      <DiagramLabel x={232} y={46}>
        Sprayer
      </DiagramLabel>
    </>
  );
}

export function KnapsackBufferDiagram(): ReactElement {
  const lancePath = 'M277 4 208 40Q200 44 200 58';
  const heightArrowPath = 'M228 62V102M223 68 228 62 233 68M223 96 228 102 233 96';
  return (
    <>
      <WatercourseCrossSection bufferLabel="1 m" />
      <SprayFans d="M200 61 179 104H221Z" />
      <Outline d={lancePath} strokeWidth={4} />
      <Outline d={heightArrowPath} />
      <DiagramLabel x={280} y={79} anchor="end">
        0.5 m
      </DiagramLabel>
      <DiagramLabel x={280} y={96} anchor="end">
        max
      </DiagramLabel>
    </>
  );
}

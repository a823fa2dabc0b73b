import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { diagramColors } from '@/src/themes/diagramColors';

import { DiagramLabel, Outline } from './diagramParts';

// The container, its cap and its contents are centred on the origin.
const CONTAINER_PATH = 'M-22 34V-14L-8-26V-34H8V-26L22-14V34Z';
const CAP_PATH = 'M-9-35H9';
const STILL_WATER_PATH = 'M-22 18H22V34H-22ZM-2-58H2V18H-2Z';
const SHAKEN_WATER_PATH = 'M-22 24Q-10 6 0 18T22 4V34H-22Z';

const SHAKE_MARKS_PATH = 'M106 42Q100 54 102 66M98 38Q91 52 93 66M176 62Q178 76 171 88M185 62Q187 78 179 92';
const POURED_WATER_PATH = 'M250 52Q260 66 260 92H254Q254 70 245 60ZM228 90H276V104H228Z';
const TANK_PATH = 'M228 78V104H276V78';
const REPEAT_ARROW_PATH = 'M236 140V152Q236 164 224 164H182M98 164H56Q44 164 44 152V140M38 147 44 140 50 147';

export function TripleRinseDiagram(): ReactElement {
  return (
    <>
      <G transform="translate(44 68)">
        <Path d={STILL_WATER_PATH} fill={diagramColors.water} />
        <Outline d={CONTAINER_PATH} />
      </G>
      <G transform="translate(140 64) rotate(18)">
        <Path d={SHAKEN_WATER_PATH} fill={diagramColors.water} />
        <Outline d={CONTAINER_PATH} />
        <Outline d={CAP_PATH} strokeWidth={7} />
      </G>
      <Outline d={SHAKE_MARKS_PATH} />
      <Path d={POURED_WATER_PATH} fill={diagramColors.water} />
      <G transform="translate(223 39) rotate(125) scale(0.88)">
        <Outline d={CONTAINER_PATH} />
      </G>
      <Outline d={TANK_PATH} />
      <Outline d={REPEAT_ARROW_PATH} />
      <DiagramLabel x={44} y={128}>
        Part-fill
      </DiagramLabel>
      <DiagramLabel x={140} y={128}>
        Shake
      </DiagramLabel>
      <DiagramLabel x={236} y={128}>
        Into tank
      </DiagramLabel>
      <DiagramLabel x={140} y={170}>
        3 times
      </DiagramLabel>
    </>
  );
}

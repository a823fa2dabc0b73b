import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Path, Svg, SvgXml } from 'react-native-svg';

import { getPictogram } from '@/src/data/pictograms';
import type { LegendSymbol, SprayPattern } from '@/src/models/content/referenceCard';
import { getToneColors } from '@/src/themes/colors';
import { nozzleColors } from '@/src/themes/nozzleColors';
import { sizes } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

const PICTOGRAM_SIZE_DP = 88;
const ICON_SIZE_DP = 32;

// The paths below draw in a 48 × 48 view box.
const NOZZLE_PATH = 'M6 10H42V18H37V30H31Q30 38 26 39L24 34 22 39Q18 38 17 30H11V18H6Z';

/** The wetted area under each nozzle type, seen from above. */
const SPRAY_PATTERN_PATHS: Record<SprayPattern, string> = {
  deflector: 'M1 24Q24 10 47 24V33Q24 20 1 33Z',
  evenFan: 'M5 19H43V29H5Z',
  flatFan: 'M2 24Q24 11 46 24Q24 37 2 24Z',
  hollowCone: 'M6 24a18 18 0 1 0 36 0a18 18 0 1 0-36 0M13 24a11 11 0 1 1 22 0a11 11 0 1 1-22 0',
  fullCone: 'M6 24a18 18 0 1 0 36 0a18 18 0 1 0-36 0',
};

function OutlinedShape({ path, fill }: { path: string; fill: string }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={sizes.largeIcon} height={sizes.largeIcon} viewBox="0 0 48 48">
      <Path d={path} fill={fill} stroke={colors.outline} strokeLinejoin="round" />
    </Svg>
  );
}

export function SymbolImage({ symbol }: { symbol: LegendSymbol }): ReactElement {
  const colors = useColors();
  if ('pictogramId' in symbol) {
    return (
      <SvgXml
        xml={getPictogram(symbol.pictogramId).svg}
        width={PICTOGRAM_SIZE_DP}
        height={PICTOGRAM_SIZE_DP}
      />
    );
  }
  if ('nozzleColor' in symbol) {
    return <OutlinedShape path={NOZZLE_PATH} fill={nozzleColors[symbol.nozzleColor]} />;
  }
  if ('sprayPattern' in symbol) {
    return <OutlinedShape path={SPRAY_PATTERN_PATHS[symbol.sprayPattern]} fill={colors.primary} />;
  }
  const { accent, container } = getToneColors(colors, symbol.tone ?? 'info');
  return (
    <View style={[styles.iconTile, { backgroundColor: container }]}>
      <Icon source={symbol.icon} size={ICON_SIZE_DP} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.largeIcon,
    height: sizes.largeIcon,
    borderRadius: sizes.radius,
  },
});

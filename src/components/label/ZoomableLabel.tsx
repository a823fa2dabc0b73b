import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { getLabelImage } from '@/src/data/labelPanels/labelImages';
import type { LabelPanel } from '@/src/models/content/labelPanel';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';
import { waitForPaint } from '@/src/utils/waitForPaint';

import { IconActionButton } from '../controls/IconActionButton';

const ZOOM_STEP_FACTOR = 1.7;

interface ZoomableLabelProps {
  labelPanel: LabelPanel;
  /** Buttons shown beside the zoom buttons. */
  children: ReactNode;
}

/** Shows a label at the width of the window. It zooms by pinch, double tap or button. */
export function ZoomableLabel({ labelPanel, children }: ZoomableLabelProps): ReactElement {
  const colors = useColors();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const { width: viewportWidth } = useWindowDimensions();
  const { id, tradeName, width, height } = labelPanel;

  /** A label taller than the viewport starts centred. The library clamps `translateY` to the top edge. */
  async function showLabelTop(): Promise<void> {
    // The library measures its views in layout events of its own.
    await waitForPaint();
    zoomRef.current?.setTransformState({ scale: 1, translateX: 0, translateY: height }, false);
  }

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`${tradeName} label`}
        onLayout={showLabelTop}

        style={[styles.viewport, { backgroundColor: colors.outlineVariant }]}
      >
        <ResumableZoom ref={zoomRef} maxScale={{ width, height }} scaleMode="clamp" extendGestures>
          <Image
            source={getLabelImage(id)}
            allowDownscaling={false}
            style={{ width: viewportWidth, aspectRatio: width / height }}
          />
        </ResumableZoom>
      </View>
      <View style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
        <IconActionButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => multiplyScale(1 / ZOOM_STEP_FACTOR)}
        />
        <IconActionButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => multiplyScale(ZOOM_STEP_FACTOR)}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderBottomWidth: sizes.border,
  },
});

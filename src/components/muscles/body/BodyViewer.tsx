import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { playSelectionHaptic, Text } from '@/components/ui';
import type { Muscle } from '@/models/muscle';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '@/theme/tokens';

import { BodyBackdrop } from './BodyBackdrop';
import type { BodyModelProps } from './BodyModel';
import { BodySideButton } from './BodySideButton';
import { LazyBodyCanvas } from './LazyBodyCanvas';
import type { PickMuscle } from './bodyTypes';
import { useBodyGesture } from './useBodyGesture';
import { useBodySize } from './useBodySize';

interface BodyViewerProps extends BodyModelProps {
  accessibilityLabel: string;
  callout: ReactNode;
  legend: ReactNode;
  /** Receives null for a tap that hits no muscle. */
  onSelect: (muscle: Muscle | null) => void;
  /** Receives the cause if the model or GL fails. It must have a stable identity. */
  onError: (message: string) => void;
}

export function BodyViewer({
  accessibilityLabel,
  callout,
  legend,
  onSelect,
  onError,
  ...modelProps
}: BodyViewerProps): ReactElement {
  const size = useBodySize();
  const pickRef = useRef<PickMuscle>(null);

  const gesture = useBodyGesture(modelProps.rotation, (point) => {
    const muscle = pickRef.current?.(point) ?? null;
    if (muscle) playSelectionHaptic();
    onSelect(muscle);
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          collapsable={false}
          style={size}
        >
          <View style={[size, styles.nonInteractive]}>
            <BodyBackdrop {...size} />
            <ErrorBoundary onError={() => onError('Your phone couldn’t start 3D graphics.')}>
              <LazyBodyCanvas {...modelProps} size={size} pickRef={pickRef} onError={onError} />
            </ErrorBoundary>
          </View>
        </View>
      </GestureDetector>
      <View aria-hidden style={[styles.hint, styles.nonInteractive]}>
        <Text variant="detail" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          Drag to turn{'\n'}Tap a muscle
        </Text>
      </View>
      <View style={styles.callout}>{callout}</View>
      <View style={[styles.legend, styles.nonInteractive]}>{legend}</View>
      <View style={styles.sideButton}>
        <BodySideButton rotation={modelProps.rotation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame takes its parent's width, so the overlays stay on screen whatever the window's is.
  frame: { alignItems: 'center', overflow: 'hidden' },
  // The native canvas would otherwise claim every touch with its own PanResponder.
  nonInteractive: { pointerEvents: 'none' },
  hint: { position: 'absolute', top: spacing.sm, left: 0 },
  callout: { position: 'absolute', top: 0, right: 0, maxWidth: '44%' },
  legend: { position: 'absolute', bottom: spacing.xs, left: 0 },
  sideButton: { position: 'absolute', bottom: spacing.xs, right: 0 },
});

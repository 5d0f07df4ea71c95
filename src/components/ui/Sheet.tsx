import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, sizes, spacing } from '@/theme/tokens';

import { IconButton } from './Button';
import { useModalLayer } from './ModalLayer';
import { Row } from './Stack';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** The main action, below the content. */
  footer?: ReactNode;
  /**
   * Fills the screen height and leaves scrolling to `children`. Use it for long lists and for
   * text fields, because its content ends above the keyboard.
   */
  isFullHeight?: boolean;
}

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: durationsMs.medium };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

// The library's background and handle are announced as "adjustable", but have no such actions.

function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { pointerEvents }]} />;
}

function Handle(): ReactElement {
  return <View style={styles.handle} />;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  // The window is not resized for the keyboard, which would cover the footer and the list's end.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isFullHeight && isVisible ? height : 0,
  );
  const { isCovered } = useModalLayer();
  useBackHandler(onClose);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleDismiss(): void {
    // Unmounting also dismisses, after its animation; by then the owner may show another sheet.
    if (isMountedRef.current) onClose();
  }

  const content = (
    <View
      role="dialog"
      aria-modal
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        isFullHeight && styles.fill,
        { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
      ]}
    >
      <Row>
        <Text variant="cardTitle" role="heading" isFlexible>
          {title}
        </Text>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} isPlain />
      </Row>
      {children}
      {footer}
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would merge all of its children into one element.
      accessible={false}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // Content such as wheels and lists handles its own drags; the handle closes the sheet.
      enableContentPanningGesture={false}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** A bottom sheet. Its children mount when it opens, so their state starts fresh each time. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.iconTile,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  fill: { flex: 1 },
});

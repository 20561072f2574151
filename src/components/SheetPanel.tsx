import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { FIXED_COLORS } from '../theme/colors';
import { RADII, SPACING, TRANSITION_DURATION_MS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once the opening animation has ended. */
  onOpened?: () => void;
  title: string;
  /** Shown above the title. */
  illustration?: ReactNode;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

/** Replaces the library's background, which has a fixed English accessibility label. */
function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.background,
        { backgroundColor: colors.surface },
      ]}
    />
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.divider }]} />;
}

export function SheetPanel({
  isOpen,
  onClose,
  onOpened,
  title,
  illustration,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1),
  }));
  useAnnouncement(isOpen ? title : null);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  /** A press that is meant to hide the keyboard must not discard the typed text. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <View
      role="dialog"
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.dialog,
        !isOpen && styles.closing,
      ]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          disabled={!isOpen}
          onPress={handleBackdropPress}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // A picker wheel inside the sheet needs the vertical drag.
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.xl}
        onChange={index => index === 0 && onOpened?.()}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: insets.bottom + SPACING.lg },
            ]}
          >
            <View style={styles.header}>
              {illustration}
              <Text role="heading" variant="subtitle" align="center">
                {title}
              </Text>
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.xs,
  },
  header: { alignItems: 'center', gap: SPACING.md },
});

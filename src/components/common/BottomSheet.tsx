import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {
  Directions,
  GestureDetector,
  useFlingGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTopSheet } from '../../contexts/SheetStackContext';
import { useAndroidBackButton } from '../../shared/hooks/useAndroidBackButton';
import { useSlideIn } from '../../shared/hooks/useSlideIn';
import { colors, layout, radii, spacing } from '../../styles';
import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  role?: 'dialog' | 'alertdialog';
  /** Called for the close button, the backdrop, a swipe down and the Android back button. */
  onClose(): void;
  /** Icon buttons before the close button. */
  headerActions?: ReactNode;
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scrolling of its own, for a virtualised list. */
  hasList?: boolean;
}

const SLIDE_DISTANCE = 120;

function SheetPanel({
  title,
  role = 'dialog',
  onClose,
  headerActions,
  footer,
  hasList,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn(SLIDE_DISTANCE);
  const swipeDown = useFlingGesture({
    direction: Directions.DOWN,
    onActivate: () => onClose(),
  });

  return (
    <Animated.View
      role={role}
      aria-label={title}
      style={[
        styles.panel,
        hasList && styles.listPanel,
        { paddingBottom: insets.bottom, transform: [{ translateY }] },
      ]}
    >
      <GestureDetector gesture={swipeDown}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={layout.fill}
          >
            {title}
          </AppText>
          {headerActions}
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      </GestureDetector>
      {hasList ? (
        children
      ) : (
        <KeyboardAwareScrollView contentContainerStyle={styles.content}>
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && <ActionBar>{footer}</ActionBar>}
    </Animated.View>
  );
}

/**
 * A sheet is open while it is mounted. It renders in the app's own view tree
 * instead of a Modal, so that sheets can stack and toasts can cover them.
 */
export function BottomSheet(props: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTopSheet = useIsTopSheet(isFocused);

  useAndroidBackButton(isTopSheet ? props.onClose : undefined);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-modal={isTopSheet}
        aria-hidden={!isTopSheet}
        behavior="padding"
        style={[
          StyleSheet.absoluteFill,
          styles.overlay,
          !isFocused && styles.hidden,
        ]}
        onAccessibilityEscape={props.onClose}
      >
        <Pressable
          aria-hidden
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
          onPress={() => props.onClose()}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.backdrop },
  hidden: { display: 'none' },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  listPanel: { height: '85%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    backgroundColor: colors.surfaceTint,
  },
  content: { gap: spacing.md, padding: spacing.lg },
});

import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalRegistration } from '../../context/ModalContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useScreenBlur } from '../../hooks/useScreenBlur';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';
import FooterBar from './FooterBar';
import IconButton from './IconButton';

export const IsInSheetContext = createContext(false);

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
    />
  );
}

/** `aria-modal` hides only a view's siblings from VoiceOver, and here the navigator is one of them. */
function ModalContainer({ children }) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/**
 * A modal bottom sheet as tall as its content. Taller content scrolls, and `footer` stays in view.
 * It is drawn above the navigator, so it closes when a push, a link or a 401 opens another screen.
 */
export default function Sheet({ isOpen, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = (footer ? footerHeight : insets.bottom) + spacing.lg;
  // A second tap during the closing animation would repeat the action.
  const closingStyle = !isOpen && styles.closing;
  useBackButton(isOpen, onClose);
  useScreenBlur(isOpen, onClose);
  useModalRegistration(isOpen);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isOpen]);

  /** Reports a dismissal by swipe or backdrop, but not the one that `isOpen` requested. */
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.md}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[layout.scrollContent, { paddingBottom }, closingStyle]}
        >
          <View style={layout.row}>
            <AppText role="heading" variant="title" numberOfLines={2} style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
      {/* The sheet measures only the scrolling content, so the footer overlaps its padding. */}
      {footer && (
        <View
          style={[{ marginTop: -footerHeight }, closingStyle]}
          onLayout={(event) => setFooterHeight(Math.round(event.nativeEvent.layout.height))}
        >
          <FooterBar>{footer}</FooterBar>
        </View>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
});

export const sheetStyles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: colors.disabledText },
});

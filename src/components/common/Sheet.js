import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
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

/** A modal bottom sheet as tall as its content. Taller content scrolls, and `footer` stays in view. */
export default function Sheet({ isOpen, onClose, title, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = (footer ? footerHeight : insets.bottom) + spacing.lg;
  useBackButton(isOpen, onClose);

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
      backdropComponent={Backdrop}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[layout.scrollContent, { paddingBottom }]}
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
          style={{ marginTop: -footerHeight }}
          onLayout={(event) => setFooterHeight(Math.round(event.nativeEvent.layout.height))}
        >
          <FooterBar>{footer}</FooterBar>
        </View>
      )}
    </BottomSheetModal>
  );
}

export const sheetStyles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: colors.disabledText },
});

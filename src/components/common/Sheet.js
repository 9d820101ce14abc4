import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';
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

/** A modal bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export default function Sheet({ isOpen, onClose, title, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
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
          style={[layout.scrollContent, { paddingBottom: insets.bottom + spacing.lg }]}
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

import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import FooterBar from './FooterBar';

/** Leaves room for the error line under the focused field. */
const KEYBOARD_GAP = 56;
/** A FooterBar with one row of buttons, without the safe area. */
const FOOTER_HEIGHT = 75;

/** Keeps the focused field, and the optional `footer` with the form's buttons, above the keyboard. */
export default function FormScrollView({ footer, ...scrollViewProps }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP + (footer ? FOOTER_HEIGHT : 0)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={layout.scrollContent}
        {...scrollViewProps}
      />
      {footer && (
        // The keyboard covers the bottom safe area, which the FooterBar pads.
        <KeyboardStickyView offset={{ opened: bottom }}>
          <FooterBar>{footer}</FooterBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { layout } from '../../styles/layout';

/** Leaves room for the error line under the focused field. */
const KEYBOARD_GAP = 56;

/** Scrolls the focused field above the keyboard. */
export default function FormScrollView(scrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={layout.scrollContent}
      {...scrollViewProps}
    />
  );
}

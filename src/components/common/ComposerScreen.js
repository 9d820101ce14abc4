import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import Screen from './Screen';

/** A Screen that ends in a FooterBar with an input. It shrinks to keep the bar above the keyboard. */
export default function ComposerScreen({ edges = ['top'], children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom safe area, which the FooterBar already pads.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
      <Screen edges={edges}>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

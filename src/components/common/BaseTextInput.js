import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts } from '../../styles/tokens';
import { IsInSheetContext } from './Sheet';

/** A TextInput in the app's colours. Inside a Sheet it also lifts the sheet above the keyboard. */
export default function BaseTextInput({ style, ...inputProps }) {
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance="dark"
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={1.6}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...fonts.medium, minWidth: 0, fontSize: 15, color: colors.text },
});

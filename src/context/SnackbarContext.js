import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { colors, fonts, radii, spacing } from '../styles/tokens';

const DURATION_MS = 5000;
/** Clears the tab bar, a footer bar or a composer. */
const BOTTOM_OFFSET = 72;

const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, action?)`, where `action` is `{ label, onPress }`. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [snackbar, setSnackbar] = useState({ id: 0, isVisible: false });

  const showSnackbar = useCallback((message, action) => {
    setSnackbar(({ id }) => ({ id: id + 1, isVisible: true, message, action }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={snackbar.id}
        visible={snackbar.isVisible}
        duration={DURATION_MS}
        action={snackbar.action && { ...snackbar.action, labelStyle: fonts.bold }}
        onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
        wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
        style={styles.snackbar}
      >
        {snackbar.message}
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});

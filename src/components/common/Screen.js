import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/tokens';

/**
 * The root of a screen. `edges` lists the vertical safe areas to pad: omit 'bottom' above the tab
 * bar or a FooterBar, and 'top' under a full-bleed image.
 */
export default function Screen({ edges = ['top', 'bottom'], children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});

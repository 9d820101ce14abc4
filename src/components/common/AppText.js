import { Text } from 'react-native';
import { colors, fonts, typography } from '../../styles/tokens';

/** `variant` is a key of `typography`; `weight`, a key of `fonts`, overrides its weight. */
export default function AppText({
  variant = 'body',
  weight,
  color = colors.text,
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], fonts[weight], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}

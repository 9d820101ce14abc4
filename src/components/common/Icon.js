import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { colors } from '../../styles/tokens';

/** Hidden from screen readers: the control around an icon carries the label. */
export default function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}

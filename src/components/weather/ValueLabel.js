import { colors } from '../../styles/tokens';
import ValueText from './ValueText';

/** The name of a column or of a value. */
export default function ValueLabel(textProps) {
  return <ValueText variant="badge" weight="medium" color={colors.secondaryText} {...textProps} />;
}

import { colors } from '../../styles/tokens';
import AppText from './AppText';

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color={colors.danger}>
      {message}
    </AppText>
  );
}

import { colors } from '../../styles/tokens';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

/** A ListRow that is one option of a single choice. */
export default function RadioRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      aria-label={rowProps.title}
      trailing={
        <Icon
          name={isChecked ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          color={isChecked ? colors.accentBright : colors.secondaryText}
        />
      }
      {...rowProps}
    />
  );
}

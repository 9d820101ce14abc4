import { colors } from '../../styles/tokens';
import Icon from './Icon';
import ListCard from './ListCard';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A sheet of `actions`, each `{ label, onPress, icon?, subtitle?, isDestructive?, isSelected? }`.
 * Falsy entries are skipped. Choosing an action closes the sheet.
 */
export default function ActionSheet({ actions, onClose, children, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <ListCard>
        {actions.filter(Boolean).map(({ label, onPress, isSelected, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            aria-selected={isSelected}
            trailing={isSelected ? <Icon name="checkmark" color={colors.accentBright} /> : null}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';

/**
 * Edits a list of social links or booking feeds. `getRowProps(link)` describes a row, and
 * `LinkForm` (`{ link, onSubmit }`) edits one link, or `newLink`, in a sheet. `keyPrefix` names
 * the translations `hint`, `add` and `edit`.
 */
export default function LinkListEditor({
  links,
  onChange,
  maxCount,
  newLink,
  keyPrefix,
  getRowProps,
  LinkForm,
}) {
  const { t } = useTranslation();
  // `index` is null for a new link.
  const [selection, setSelection] = useState({ isOpen: false, index: null, link: newLink });
  const isNewLink = selection.index === null;

  function closeSheet() {
    setSelection({ ...selection, isOpen: false });
  }

  /** Replaces the selected link with `replacements`, which is empty to remove it. */
  function replaceLink(replacements) {
    const index = selection.index ?? links.length;
    onChange([...links.slice(0, index), ...replacements, ...links.slice(index + 1)]);
    closeSheet();
  }

  return (
    <>
      <AppText variant="caption" color={colors.secondaryText}>
        {t(`${keyPrefix}.hint`, { maxCount })}
      </AppText>
      <ListCard>
        {links.map((link, index) => (
          <ListRow
            key={index}
            onPress={() => setSelection({ isOpen: true, index, link })}
            {...getRowProps(link)}
          />
        ))}
        {links.length < maxCount && (
          <ListRow
            icon="add-circle-outline"
            title={t(`${keyPrefix}.add`)}
            trailing={null}
            onPress={() => setSelection({ isOpen: true, index: null, link: newLink })}
          />
        )}
      </ListCard>
      <Sheet
        isOpen={selection.isOpen}
        title={t(isNewLink ? `${keyPrefix}.add` : `${keyPrefix}.edit`)}
        onClose={closeSheet}
      >
        <LinkForm
          key={selection.index}
          link={selection.link}
          onSubmit={(link) => replaceLink([link])}
        />
        {!isNewLink && (
          <Button
            variant="danger"
            label={t('moderation.editor.remove')}
            onPress={() => replaceLink([])}
          />
        )}
      </Sheet>
    </>
  );
}

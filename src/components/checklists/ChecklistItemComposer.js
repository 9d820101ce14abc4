import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BUILT_IN_CATEGORIES, MAX_LABEL_LENGTH } from '../../config/checklists';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import { spacing } from '../../styles/tokens';
import { createItem, getCategoryLabel, listCategories } from '../../utils/checklistItems';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Composer from '../common/Composer';
import FooterBar from '../common/FooterBar';

const DEFAULT_CATEGORY = 'other';

/** The category stays selected for the next item. */
export default function ChecklistItemComposer({ checklist, onAdded }) {
  const { t } = useTranslation();
  const { addItems } = useChecklistActions();
  const [text, setText] = useState('');
  const [selectedCategory, setSelectedCategory] = useState(DEFAULT_CATEGORY);
  const categories = union(
    [DEFAULT_CATEGORY],
    listCategories(checklist.items),
    BUILT_IN_CATEGORIES,
  );

  function handleSubmit(label) {
    const item = createItem({ label, category: selectedCategory });
    if (!addItems(checklist, [item])) return;
    setText('');
    onAdded(item.id);
  }

  return (
    <FooterBar>
      {/* Hidden rather than unmounted, which keeps the selected chip scrolled into view. */}
      <ChipRow style={[styles.categories, text === '' && styles.hidden]}>
        {categories.map((category) => (
          <Chip
            key={category}
            label={getCategoryLabel(category)}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      <Composer
        multiline={false}
        value={text}
        onChangeText={setText}
        placeholder={t('checklists.addPlaceholder')}
        characterLimit={MAX_LABEL_LENGTH}
        enterKeyHint="next"
        submitIcon="add"
        submitLabel={t('checklists.addItem')}
        onSubmit={handleSubmit}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  categories: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  hidden: { display: 'none' },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKLIST_TEMPLATES } from '../../config/checklistTemplates';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import { createItem } from '../../utils/checklistItems';
import { listTemplateEntries } from '../../utils/checklists';
import ListCard from '../common/ListCard';
import ChecklistTitleSheet from './ChecklistTitleSheet';
import TemplateRow from './TemplateRow';

/** Creates a checklist, blank or from a template, and opens it. */
export default function NewChecklistSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createChecklist } = useChecklistActions();
  const [selectedKey, setSelectedKey] = useState('blank');

  function handleSubmit(title) {
    const items = listTemplateEntries(selectedKey).map(createItem);
    const checklist = createChecklist({ title, items });
    if (checklist) navigation.navigate('Checklist', { checklistId: checklist.id });
  }

  return (
    <ChecklistTitleSheet
      isOpen={isOpen}
      onClose={onClose}
      heading={t('checklists.new')}
      suggestedTitle={t(
        selectedKey === 'blank' ? 'checklists.defaultTitle' : `checklists.templates.${selectedKey}`,
      )}
      submitLabel={t('checklists.create')}
      onSubmit={handleSubmit}
    >
      <ListCard>
        {Object.keys(CHECKLIST_TEMPLATES).map((templateKey) => (
          <TemplateRow
            key={templateKey}
            templateKey={templateKey}
            isSelected={templateKey === selectedKey}
            onSelect={() => setSelectedKey(templateKey)}
          />
        ))}
      </ListCard>
    </ChecklistTitleSheet>
  );
}

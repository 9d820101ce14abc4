import { cloneElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useDispatch } from 'react-redux';
import { useChecklistActions } from '../../hooks/useChecklistActions';
import { useLongPressDragGesture } from '../../hooks/useLongPressDrag';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { refreshChecklists } from '../../store/checklistThunks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import SectionHeader from '../common/SectionHeader';
import ChecklistCard from './ChecklistCard';
import ChecklistConflictNotices from './ChecklistConflictNotices';
import ChecklistOptions from './ChecklistOptions';
import ChecklistStorageStatus from './ChecklistStorageStatus';
import ChecklistSyncError from './ChecklistSyncError';

const CELL_ANIMATIONS = { opacity: 1 };

export default function ChecklistCardList({ checklists }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { moveChecklist } = useChecklistActions();
  const dragGesture = useLongPressDragGesture();
  const refreshControl = usePullToRefresh(() => dispatch(refreshChecklists()));
  const [isDragging, setIsDragging] = useState(false);
  const [options, setOptions] = useState({ isOpen: false });
  const optionsIndex = checklists.findIndex(({ id }) => id === options.checklistId);
  const optionsChecklist = useRetainedValue(checklists[optionsIndex]);

  function handleDragStart() {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }

  function handleDragEnd() {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }

  const moveActions = [
    optionsIndex > 0 && {
      label: t('checklists.moveUp'),
      icon: 'arrow-up',
      onPress: () => moveChecklist(optionsIndex, optionsIndex - 1),
    },
    optionsIndex >= 0 &&
      optionsIndex < checklists.length - 1 && {
        label: t('checklists.moveDown'),
        icon: 'arrow-down',
        onPress: () => moveChecklist(optionsIndex, optionsIndex + 1),
      },
  ];

  return (
    <>
      <ReorderableList
        data={checklists}
        keyExtractor={(checklist) => checklist.id}
        panGesture={dragGesture}
        onReorder={({ from, to }) => moveChecklist(from, to)}
        cellAnimations={CELL_ANIMATIONS}
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        // On Android, dragging a card down would also pull the refresh control.
        refreshControl={cloneElement(refreshControl, { enabled: !isDragging })}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={layout.stack}>
            <ChecklistSyncError />
            <ChecklistConflictNotices />
            <SectionHeader
              title={t('checklists.count', { count: checklists.length })}
              detail={checklists.length > 1 && t('checklists.reorderHint')}
              style={styles.sectionHeader}
            />
          </View>
        }
        ListFooterComponent={ChecklistStorageStatus}
        renderItem={({ item: checklist }) => (
          <ChecklistCard
            checklist={checklist}
            onOpenOptions={() => setOptions({ isOpen: true, checklistId: checklist.id })}
          />
        )}
      />
      {optionsChecklist && (
        <ChecklistOptions
          checklist={optionsChecklist}
          isOpen={options.isOpen}
          onClose={() => setOptions({ ...options, isOpen: false })}
          extraActions={moveActions}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  sectionHeader: { marginTop: spacing.xs, marginBottom: spacing.md },
});

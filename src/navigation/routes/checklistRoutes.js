import ChecklistScreen from '../../screens/ChecklistScreen';
import ChecklistsScreen from '../../screens/ChecklistsScreen';

export const checklistRoutes = [
  { name: 'Checklists', component: ChecklistsScreen, path: 'checklists' },
  { name: 'Checklist', component: ChecklistScreen, path: 'checklists/:checklistId' },
];

import { useTranslation } from 'react-i18next';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import Sheet from '../common/Sheet';
import ReportForm from './ReportForm';

/** Open while `target` (`{ targetType, targetId }`) is not null. Open it only for a member. */
export default function ReportSheet({ target, onClose }) {
  const { t } = useTranslation();
  const title = useRetainedValue(target && t(`reports.titles.${target.targetType}`));

  return (
    <Sheet isOpen={Boolean(target)} title={title} onClose={onClose}>
      <ReportForm target={target} onSent={onClose} />
    </Sheet>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatSeoulTime, getSeoulDate } from '../../utils/seoulTime';
import MonthCalendar from '../calendar/MonthCalendar';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import SelectButton from './SelectButton';

/** The react-hook-form field `name` holds a Seoul date from today on, as YYYY-MM-DD, or null. */
export default function FormDateField({ control, name, label }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const currentDate = getSeoulDate(useCurrentTime());
  const selectedDate = field.value;

  function selectDate(date) {
    field.onChange(date);
    setIsOpen(false);
  }

  return (
    <>
      <SelectButton
        label={label}
        icon="calendar-outline"
        valueText={selectedDate && formatSeoulTime(selectedDate, 'dayMonthYear')}
        placeholder={t('moderation.editor.noDate')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <MonthCalendar
          initialDate={selectedDate ?? currentDate}
          minDate={currentDate}
          markedDates={selectedDate ? { [selectedDate]: { selected: true } } : {}}
          onDayPress={({ dateString }) => selectDate(dateString)}
        />
        <Button
          variant="secondary"
          label={t('moderation.editor.clearDate')}
          isDisabled={!selectedDate}
          onPress={() => selectDate(null)}
        />
      </Sheet>
    </>
  );
}

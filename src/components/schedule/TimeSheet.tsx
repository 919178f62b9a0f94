import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { SectionLabel } from '../common/SectionLabel';
import { Sheet } from '../common/Sheet';
import { useScheduleFormatters } from './useScheduleFormatters';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
// Android runs the periodic job about every 15 minutes, so a finer choice would have no effect.
const MINUTES = ['00', '15', '30', '45'];

interface TimeSheetProps {
  /** HH:mm. */
  initialTime: string;
  onSave(time: string): void;
  onClose(): void;
}

export function TimeSheet({ initialTime, onSave, onClose }: TimeSheetProps) {
  const { t } = useLocale();
  const { formatTimeOfDay } = useScheduleFormatters();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(-2));

  function saveTime() {
    onClose();
    onSave(`${hour}:${minute}`);
  }

  return (
    <Sheet title={t('schedule.time')} onClose={onClose}>
      <ChipGroup
        isGrid
        label={t('schedule.hour')}
        options={HOURS.map(value => ({ value, label: formatTimeOfDay(`${value}:${minute}`) }))}
        selectedValue={hour}
        onSelect={setHour}
      />
      <SectionLabel label={t('schedule.minute')} />
      <ChipGroup
        isGrid
        label={t('schedule.minute')}
        options={MINUTES.map(value => ({ value, label: `:${value}` }))}
        selectedValue={minute}
        onSelect={setMinute}
      />
      <Button label={t('common.save')} onPress={saveTime} />
    </Sheet>
  );
}

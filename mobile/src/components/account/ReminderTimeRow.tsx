import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { GroupRow } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { useSetting } from '@/hooks/useSetting';
import { saveProfile } from '@/stores/profile';

const clockTime = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

export function ReminderTimeRow(): ReactElement {
  const notifyHour = useSetting('notifyHour');
  const [choosing, setChoosing] = useState(false);

  function choose(hour: number): void {
    void saveProfile({ notifyHour: hour });
    setChoosing(false);
  }

  return (
    <>
      <GroupRow
        icon="bell"
        title="Notification time"
        detail={`${clockTime(notifyHour)}, the day before a use-by date and on the day`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Notification time" onClose={() => setChoosing(false)}>
          <Wrap role="radiogroup" aria-label="Hour">
            {range(24).map((hour) => (
              <Chip
                key={hour}
                role="radio"
                title={clockTime(hour)}
                selected={hour === notifyHour}
                onPress={() => choose(hour)}
              />
            ))}
          </Wrap>
        </Sheet>
      )}
    </>
  );
}

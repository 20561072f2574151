import moment from 'moment';
import type { ReactElement } from 'react';
import type { InlinePickerProps } from '../../../src/device/DeviceAdapters';
import { Wheel } from './Wheel';
import './WheelPicker.css';

type WheelUnit = 'day' | 'hour' | 'minute';

const LABELS = {
  en: { day: 'Date', hour: 'Hour', minute: 'Minute', today: 'Today' },
  ja: { day: '日付', hour: '時', minute: '分', today: '今日' },
};

/** Hours and minutes wrap around without changing the next larger unit, as on iOS. */
function addSteps(value: Date, unit: WheelUnit, stepCount: number): Date {
  const sum = moment(value).add(stepCount, unit);
  const result = unit === 'day' ? sum : moment(value).set(unit, sum.get(unit));
  return result.startOf('minute').toDate();
}

export function WheelPicker({
  mode,
  value,
  locale,
  colorScheme,
  onChange,
}: InlinePickerProps): ReactElement {
  const labels = locale.startsWith('ja') ? LABELS.ja : LABELS.en;
  const units: WheelUnit[] =
    mode === 'datetime' ? ['day', 'hour', 'minute'] : ['hour', 'minute'];

  function formatRow(date: Date, unit: WheelUnit): string {
    if (unit !== 'day') return String(moment(date).get(unit)).padStart(2, '0');
    if (moment().isSame(date, 'day')) return labels.today;
    return date.toLocaleDateString(locale, {
      month: 'short',
      day: 'numeric',
      weekday: 'short',
    });
  }

  return (
    <div className="wheel-picker" style={{ colorScheme }}>
      {units.map(unit => (
        <Wheel
          key={unit}
          label={labels[unit]}
          value={unit === 'day' ? value.getDate() : moment(value).get(unit)}
          widthPx={unit === 'day' ? 148 : 64}
          getRowText={stepCount =>
            formatRow(addSteps(value, unit, stepCount), unit)
          }
          onStep={stepCount => onChange(addSteps(value, unit, stepCount))}
        />
      ))}
    </div>
  );
}

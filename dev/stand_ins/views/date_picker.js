import {useEffect, useRef} from 'react';
import dayjs from 'dayjs';

function formatInputDate(date) {
  return date ? dayjs(date).format('YYYY-MM-DD') : '';
}

// The input is uncontrolled, because a date is invalid while it is being typed.
export default function DatePicker({
  value,
  minimumDate,
  onChange,
  accessibilityLabel,
  theme,
}) {
  const inputRef = useRef(null);
  const inputDate = formatInputDate(value);

  function reportValidDate({target}) {
    if (target.validity.valid) {
      onChange(dayjs(target.value).toDate());
    }
  }

  useEffect(() => {
    inputRef.current.value = inputDate;
  }, [inputDate]);

  return (
    <input
      ref={inputRef}
      type="date"
      className="system-date-picker"
      data-appearance={theme.isDark ? 'dark' : 'light'}
      aria-label={accessibilityLabel}
      min={formatInputDate(minimumDate)}
      max="9999-12-31"
      required
      onChange={reportValidDate}
      onBlur={({target}) => (target.value = inputDate)}
    />
  );
}

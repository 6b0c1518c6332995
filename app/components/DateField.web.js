import { useState } from 'react'
import DateBox from './DateBox'

// The browser's own date input lies unseen over the box, and brings its picker.
const unseen = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'dark',
  // Safari zooms in on anything smaller.
  fontSize: 16,
}

export default function DateField({ label, value, onChange, error, min, max }) {
  const [hasFocus, setHasFocus] = useState(false)
  return (
    <DateBox label={label} value={value} error={error} isActive={hasFocus}>
      <input
        type="date"
        required
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        min={min}
        max={max ?? '9999-12-31'}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={unseen}
      />
    </DateBox>
  )
}

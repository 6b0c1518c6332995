import { Select } from '@mantine/core'

// A table's filter. Its first option, `anyLabel`, gives null.
export default function FilterSelect({
  label,
  anyLabel,
  options,
  value,
  onChange,
}) {
  return (
    <Select
      aria-label={label}
      data={[{ value: 'any', label: anyLabel }, ...options]}
      value={value ?? 'any'}
      onChange={(chosen) => onChange(chosen === 'any' ? null : chosen)}
      w={180}
    />
  )
}

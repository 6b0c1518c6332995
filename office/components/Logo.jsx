import { logo } from '#rules/theme.js'

export default function Logo({ size }) {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={logo.viewBox}
      fill="none">
      <circle {...logo.tread} />
      <path {...logo.chevrons} />
    </svg>
  )
}

import Svg, { Circle, Path } from 'react-native-svg'
import { logo } from '../styles/theme'

export default function Logo({ size = 100 }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={logo.viewBox}
      fill="none">
      <Circle {...logo.tread} />
      <Path {...logo.chevrons} />
    </Svg>
  )
}

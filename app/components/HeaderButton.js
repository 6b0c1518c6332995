import { StyleSheet } from 'react-native'
import { space } from '../styles/theme'
import IconButton from './IconButton'

// The last button of a header: its glyph lines up with the page's edge.
export default function HeaderButton(props) {
  return <IconButton style={styles.last} {...props} />
}

const styles = StyleSheet.create({ last: { marginRight: -space.md } })

import { StyleSheet } from 'react-native'
import { space } from '../styles/theme'
import Button from './Button'

// A Section's `aside`. It reaches into the gaps above and below the heading.
export default function SectionLink(props) {
  return <Button kind="link" style={styles.link} {...props} />
}

const styles = StyleSheet.create({ link: { marginVertical: -space.md } })

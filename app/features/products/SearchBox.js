import { StyleSheet, View } from 'react-native'
import SearchField from '../../components/SearchField'
import { t } from '../../contexts/language'
import { layout, space } from '../../styles/theme'

// Stays above the list as it scrolls. `children` stand beside the field.
export default function SearchBox({ children, ...field }) {
  return (
    <View style={[layout.row, styles.box]}>
      <View style={layout.fill}>
        <SearchField label={t('products.search')} {...field} />
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
})

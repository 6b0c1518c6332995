import { StyleSheet } from 'react-native'
import Section from '../../components/Section'
import { t } from '../../contexts/language'
import { space } from '../../styles/theme'
import { formatNumber } from '../../utils/format'
import ProductCard from './ProductCard'
import { useCatalogue } from './catalogue'

const SHOWN = 3

const overviewOf = (catalogue) => ({
  ...catalogue.status(),
  recent: catalogue.recent().slice(0, SHOWN),
})

// What was opened last, and then the heading of the full list.
export default function RecentProducts({ onPress }) {
  const { recent, size } = useCatalogue(overviewOf)
  return (
    <>
      {recent.length > 0 && (
        <Section title={t('products.recent')} style={styles.recent}>
          {recent.map((product) => (
            <ProductCard key={product.id} product={product} onPress={onPress} />
          ))}
        </Section>
      )}
      <Section
        title={t('products.all')}
        aside={
          size > 0 && t('products.onPhone', { number: formatNumber(size) })
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  recent: { gap: 10, marginBottom: space.xs },
})

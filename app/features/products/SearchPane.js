import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Chip from '../../components/Chip'
import FloatingButton from '../../components/FloatingButton'
import { useIsInView } from '../../contexts/inView'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import ProductList from './ProductList'
import ProductScanner from './ProductScanner'
import RecentProducts from './RecentProducts'
import SearchBox from './SearchBox'
import { syncCatalogue } from './catalogue'
import findProduct from './findProduct'
import useOpenProduct from './useOpenProduct'

export default function SearchPane() {
  const open = useOpenProduct()
  const [typed, setTyped] = useState('')
  const [low, setLow] = useState(false)
  const [isScanning, setIsScanning] = useState(false)
  const isInView = useIsInView()
  useEffect(() => {
    if (isInView) syncCatalogue()
  }, [isInView])

  // A hardware scanner types a code and presses Enter. Other text stays a search.
  async function openIfCode({ nativeEvent: { text } }) {
    const product = text.trim() && (await findProduct(text).catch(() => null))
    if (!product) return
    setTyped('')
    open(product)
  }

  return (
    <>
      <SearchBox value={typed} onChange={setTyped} onSubmitEditing={openIfCode}>
        <Chip
          role="checkbox"
          label={t('products.lowOnly')}
          color={colors.amber}
          selected={low}
          onPress={() => setLow(!low)}
          style={styles.filter}
        />
      </SearchBox>
      <ProductList
        typed={typed}
        low={low}
        intro={!low && <RecentProducts onPress={open} />}
        onPress={open}
      />
      <FloatingButton
        icon="scan"
        label={t('products.scan')}
        onPress={() => setIsScanning(true)}
      />
      {isScanning && <ProductScanner onClose={() => setIsScanning(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  filter: { alignSelf: 'stretch', maxWidth: '40%' },
})

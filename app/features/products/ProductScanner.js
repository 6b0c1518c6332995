import { useMutation } from '@tanstack/react-query'
import { excerptOf } from '#rules/text.js'
import LoadState from '../../components/LoadState'
import Notice from '../../components/Notice'
import Scanner from '../../components/Scanner'
import Sheet from '../../components/Sheet'
import { t } from '../../contexts/language'
import { errorText } from '../../utils/errorText'
import findProduct from './findProduct'
import useOpenProduct from './useOpenProduct'

// Opens the product of the first code that has one.
export default function ProductScanner({ onClose }) {
  const open = useOpenProduct()
  const {
    mutate,
    isPending,
    error,
    variables: code,
  } = useMutation({ mutationFn: findProduct })

  // Not called for an answer that comes after the scanner was closed.
  function onSuccess(product) {
    onClose()
    open(product)
  }

  return (
    <Sheet scroll title={t('products.scanTitle')} onClose={onClose}>
      <Scanner
        onCode={(scan) => mutate(scan, { onSuccess })}
        paused={isPending}
      />
      {isPending && <LoadState query={{}} />}
      {error && (
        <Notice
          kind="warning"
          title={errorText(error)}
          message={t('products.scanned', { code: excerptOf(code) })}
        />
      )}
    </Sheet>
  )
}

import { barcodeKey, scanKeys } from '#rules/barcodes.js'
import { identityKey } from '#rules/text.js'
import findProduct from '../../products/findProduct'

export const asCounted = (sheet, { id, code, name, unit }) => ({
  productId: id,
  productCode: code,
  productName: name,
  unit,
  expectedQty: (sheet.lines.get(id) ?? sheet.books.get(id))?.expectedQty ?? 0,
})

function findOnSheet(sheet, scan) {
  const keys = scanKeys(scan)
  const rows = [...sheet.lines.values(), ...sheet.books.values()]
  return (
    rows.find(
      ({ barcode }) => barcode && barcodeKey(barcode) === keys.barcodeKey
    ) ??
    rows.find(({ productCode }) => identityKey(productCode) === keys.codeKey)
  )
}

export async function productOfScan(sheet, scan) {
  try {
    return asCounted(sheet, await findProduct(scan))
  } catch (error) {
    // The signal may have gone before the phone had the whole catalogue.
    const product = findOnSheet(sheet, scan)
    if (!product) throw error
    return product
  }
}

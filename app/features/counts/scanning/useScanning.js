import { useRef, useState } from 'react'
import { scanDraft } from '../entries/keypadDraft'
import { asCounted, productOfScan } from './productOfScan'

// Turns a scanned code, or a product picked by name, into a draft.
export default function useScanning(sheet, setDraft) {
  const [lookUp, setLookUp] = useState({})
  const isLooking = useRef(false)

  function begin(product) {
    setDraft(scanDraft(product))
    setLookUp({})
  }

  async function scan(code) {
    if (isLooking.current) return
    isLooking.current = true
    setLookUp({ isBusy: true })
    try {
      begin(await productOfScan(sheet, code))
    } catch (error) {
      setLookUp({ error, code })
    } finally {
      isLooking.current = false
    }
  }

  return { lookUp, scan, pick: (product) => begin(asCounted(sheet, product)) }
}

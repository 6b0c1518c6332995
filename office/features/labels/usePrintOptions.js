import { useLocalStorage } from '@mantine/hooks'
import { useState } from 'react'

// This computer remembers its paper and its kind of code. `used` counts a sheet's peeled labels.
export default function usePrintOptions() {
  const [paper, storePaper] = useLocalStorage({
    key: 'office.labelPaper',
    defaultValue: 'A4',
  })
  const [symbol, setSymbol] = useLocalStorage({
    key: 'office.labelSymbol',
    defaultValue: 'qr',
  })
  const [used, setUsed] = useState(0)

  function setPaper(chosen) {
    storePaper(chosen)
    setUsed(0)
  }

  return { paper, setPaper, symbol, setSymbol, used, setUsed }
}

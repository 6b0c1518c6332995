import { movementName } from '#rules/stock.js'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { formatNumber } from '../../utils/format'

export const amountText = (qty, { unit }) => `${formatNumber(qty)}\u00a0${unit}`

// A level below zero is a fault in the books, and stands out as one.
export const levelColor = (qty) => (qty < 0 ? colors.danger : colors.text)

const movementIcons = {
  received: 'arrow-down-circle-outline',
  issued: 'arrow-up-circle-outline',
  count: 'clipboard-outline',
  import: 'document-text-outline',
  adjustment: 'create-outline',
}

export function movementLook(movement) {
  const name = movementName(movement)
  const { change, superseded } = movement
  const changeColor = change < 0 ? colors.danger : colors.good
  return {
    icon: movementIcons[name],
    title: t(`stockMovements.${name}`),
    color: superseded || change === 0 ? colors.muted : changeColor,
  }
}

import { roles } from '#rules/permissions.js'
import { t } from '../../services/words.js'

export const roleOptions = roles.map((value) => ({
  value,
  label: t(`roles.${value}`),
}))

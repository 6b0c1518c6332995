import { t } from '../services/words.js'

// A select's options, labelled by the words under `key`. With no `values`, all of them.
export const optionsOf = (key, values = Object.keys(t(key))) =>
  values.map((value) => ({ value, label: t(`${key}.${value}`) }))

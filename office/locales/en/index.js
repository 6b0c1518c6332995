import navigation from './navigation.js'
import home from './home.js'
import users from './users.js'
import presses from './presses.js'
import bladders from './bladders.js'
import stock from './stock.js'
import imports from './imports.js'
import labels from './labels.js'
import phones from './phones.js'
import plant from './plant.js'
import keys from './keys.js'
import mail from './mail.js'
import audit from './audit.js'

// The words of the pages after sign-in.
export default [
  navigation,
  home,
  users,
  presses,
  bladders,
  stock,
  imports,
  labels,
  phones,
  plant,
  keys,
  mail,
  audit,
]

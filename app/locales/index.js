import en from './en/index.js'
import es from './es/index.js'
import vi from './vi/index.js'

export default { en, es, vi }

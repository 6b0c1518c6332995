import LowStockScreen from './LowStockScreen'
import MovementsScreen from './MovementsScreen'
import ProductScreen from './ProductScreen'
import SearchPane from './SearchPane'
import { keepCatalogueFresh } from './catalogue'

const route = (name, path, component) => ({
  name,
  path,
  component,
  permission: 'stock.read',
})

export default {
  panes: [{ tab: 'Inventory', name: 'search', component: SearchPane }],
  routes: [
    route('Product', 'products/:id', ProductScreen),
    route('Movements', 'products/:id/movements', MovementsScreen),
    route('LowStock', 'low-stock', LowStockScreen),
  ],
  whileSignedIn: keepCatalogueFresh,
}

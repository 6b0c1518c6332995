import {
  IconBuildingFactory2,
  IconBuildingWarehouse,
  IconDeviceMobile,
  IconDisc,
  IconFileImport,
  IconHistory,
  IconHome,
  IconKey,
  IconLayoutGrid,
  IconMail,
  IconPackage,
  IconQrcode,
  IconUsers,
} from '@tabler/icons-react'
import { lazy } from 'react'

// It opens first, so it keeps to the components of navigation/frameStyles.css.
const home = {
  name: 'home',
  path: '/',
  Icon: IconHome,
  Component: lazy(() => import('./home/HomePage.jsx')),
}

const withAllStyles = async (code) =>
  (await Promise.all([code, import('@mantine/core/styles.layer.css')]))[0]

const page = (name, Icon, load) => ({
  name,
  path: `/${name}`,
  Icon,
  Component: lazy(() => withAllStyles(load())),
})

export const menu = {
  plant: [
    home,
    page('users', IconUsers, () => import('./users/UsersPage.jsx')),
    page('presses', IconLayoutGrid, () => import('./presses/PressesPage.jsx')),
    page('bladders', IconDisc, () => import('./bladders/BladdersPage.jsx')),
    page('products', IconPackage, () => import('./products/ProductsPage.jsx')),
    page(
      'locations',
      IconBuildingWarehouse,
      () => import('./locations/LocationsPage.jsx')
    ),
  ],
  tools: [
    page('imports', IconFileImport, () => import('./imports/ImportsPage.jsx')),
    page('labels', IconQrcode, () => import('./labels/LabelsPage.jsx')),
    page('phones', IconDeviceMobile, () => import('./phones/PhonesPage.jsx')),
  ],
  system: [
    page('plant', IconBuildingFactory2, () => import('./plant/PlantPage.jsx')),
    page('keys', IconKey, () => import('./keys/KeysPage.jsx')),
    page('mail', IconMail, () => import('./mail/MailPage.jsx')),
    page('audit', IconHistory, () => import('./audit/AuditPage.jsx')),
  ],
}

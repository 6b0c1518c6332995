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

const page = (name, Icon, load, path = `/${name}`) => ({
  name,
  path,
  Icon,
  Component: lazy(load),
})

export const menu = {
  plant: [
    page('home', IconHome, () => import('./home/HomePage.jsx'), '/'),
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

import {
  IconBuildingWarehouse,
  IconDisc,
  IconFlame,
  IconLayoutGrid,
  IconPackage,
  IconStack2,
  IconUsers,
} from '@tabler/icons-react'

// `page` is where a kind's records are seen.
export const kinds = {
  users: { Icon: IconUsers, page: 'users' },
  presses: { Icon: IconLayoutGrid, page: 'presses' },
  bladders: { Icon: IconDisc, page: 'bladders' },
  products: { Icon: IconPackage, page: 'products' },
  locations: { Icon: IconBuildingWarehouse, page: 'locations' },
  stock: { Icon: IconStack2, page: 'products' },
  cures: { Icon: IconFlame, page: 'bladders' },
}

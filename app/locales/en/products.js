export default {
  panes: { search: 'Search' },
  products: {
    search: 'Code or name',
    lowOnly: 'Low only',
    low: 'Low',
    lowIn: '%{places}, minimum %{minimum}',
    lowSomewhere: 'A location holds less than %{minimum}',
    lowStock: 'Low stock',
    recent: 'Recent',
    all: 'All products',
    onPhone: '%{number} on this phone',
    waiting: 'Waiting for the plant server…',
    partial:
      'This phone holds only some of the products. The rest need a connection.',
    choose: 'Choose a product',
    scan: 'Scan',
    scanTitle: 'Scan a product',
    scanned: 'The code was %{code}. You can also search by name.',
    product: 'Product',
    retired: 'Retired',
    onHand: 'On hand, all locations',
    minLevel: 'Minimum per location',
    byLocation: 'By location',
    below: '%{amount} below minimum',
    noStock: 'No location keeps this product.',
    lastMovements: 'Last movements',
    movements: 'Movements',
    noMovements: 'No movements yet',
    setTo: 'Set to %{amount}',
    superseded: 'Arrived late. The level already included it.',
    empty: {
      none: {
        title: 'No products yet',
        message: 'The information department adds them in the back office.',
      },
      noMatch: {
        title: 'Product not found',
        message: 'Try fewer words or a part of the code, or scan the label.',
      },
      noneLow: {
        title: 'Nothing is low',
        message:
          'A product shows here once a location falls below its minimum.',
      },
      noLowMatch: {
        title: 'No low product matches',
        message: 'Turn off “Low only” to search them all.',
      },
      mayMiss: {
        title: 'Not on this phone',
        message:
          'It holds only some of the products, so this search may need a connection.',
      },
    },
  },
}

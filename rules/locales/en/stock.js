export default {
  stockMovements: {
    received: 'Received',
    issued: 'Issued',
    count: 'Count closed',
    import: 'Level imported',
    adjustment: 'Adjusted',
  },
  errors: {
    product_not_found: 'Product not found',
    product_not_on_phone:
      'Not in this phone’s offline list. It may need a connection.',
    too_many_decimals: 'Use at most 3 decimals.',
    barcode_taken: 'This barcode already belongs to %{code}, %{name}.',
    unknown_product: 'No product has the code %{productCode}.',
    unknown_location: 'No location has the code %{locationCode}.',
    movement_ahead:
      'Movement %{clientId} is dated over %{minutes} minutes ahead. Check the sender’s clock.',
    level_too_large:
      'The level of %{product} in %{location} would pass 999,999,999.999.',
    location_not_empty:
      '%{name} still holds stock. Move it, or adjust it to 0, first.',
  },
}

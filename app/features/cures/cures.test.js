import { screen, waitFor } from '@testing-library/react-native'
import { tap, withDemoPlant } from '#jest/phone'

const plant = withDemoPlant()

test('goes from the bladders due to the page of the one at its limit', async () => {
  await plant.openAppAs('technician')
  await tap('Shift')
  await tap(/Bladders due/)
  await screen.findByText('At their limit')
  await tap('P-14')
  await screen.findByText('Bladder in the press')
  await tap(/B-163/)
  await screen.findByText('Installed in P-14')
  expect(await screen.findByText('Count when registered')).toBeOnTheScreen()
})

test('refuses more defects than cures, then saves the corrected total', async () => {
  await plant.openAppAs('technician')
  await tap('Shift')
  await tap(/Cure sheet/)
  await tap('P-01')
  await tap('7')
  await tap(/^Defects/, 'radio')
  await tap('8')
  await tap('Back')
  await tap('Save 1 total')
  await screen.findByRole('radio', { name: 'Defects: 8' })
  await tap(/^Defects/, 'radio')
  await tap('2')
  await tap('Back')
  await tap('Save 1 total')
  await waitFor(() =>
    expect(screen.queryByText(/not saved|pending/)).toBeNull()
  )
  await tap('P-01')
  expect(
    await screen.findByText('Recorded: 7 cures, 2 defects')
  ).toBeOnTheScreen()
})

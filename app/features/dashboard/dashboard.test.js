import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { tap, withDemoPlant } from '#jest/phone'
import chartData from './charts/chartData'
import { plantTime } from './documents/cells'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const plant = withDemoPlant()

async function sharedBy(button) {
  shareAsync.mockClear()
  await tap(button)
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  return new File(shareAsync.mock.calls[0][0])
}

test('opens the rows behind a bar, and shares them as PDF and CSV', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf')
    file.create()
    file.write(html)
    return { uri: file.uri }
  })
  await plant.openAppAs('executive')
  const chart = await screen.findByLabelText(/^Cures per shift: .* Highest/)
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } })
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 0 } })
  await tap('Later')
  await tap(/See by line and press/)
  await screen.findByText('Output by line')

  const pdf = await sharedBy('Share PDF')
  expect(pdf.name).toMatch(/^output_[\d-]{10}_shift-\d\.pdf$/)
  expect(await pdf.text()).toContain('>Line A</td>')
  const csv = await sharedBy('Share CSV')
  expect(await csv.text()).toContain('Line,Cures,Defects,Defect rate (%)')
})

test.each([
  ['2026-12-25', 'shift'],
  ['2026-12-02', 'day'],
  ['2026-01-01', 'week'],
  ['2024-01-01', 'fourWeeks'],
])('bars from %s, one a %s, hold every cure and leave gaps', (from, step) => {
  const to = '2026-12-31'
  const data = chartData({
    scope: { from, to, shift: null, shiftCount: 3 },
    series: {
      shifts: [
        { date: from, shift: 1, cures: 100, defects: 1 },
        { date: to, shift: 3, cures: 50, defects: 2 },
      ],
    },
  })
  expect(data.step).toBe(step)
  expect(data.bars).toMatchObject([
    { from, group: 0, cures: 100, defectPercent: 1 },
    { to, group: data.groups.length - 1, cures: 50, defectPercent: 4 },
  ])
})

test("a document's times follow the plant's clock when it changes", () => {
  const utcOffsets = [
    { from: '2026-03-28T21:00:00.000Z', minutes: 60 },
    { from: '2026-03-29T01:00:00.000Z', minutes: 120 },
  ]
  const times = ['2026-03-28T23:30:00.000Z', '2026-03-29T01:00:00.000Z']
  expect(times.map((time) => plantTime(time, { utcOffsets }))).toEqual([
    { date: '2026-03-29', clock: '00:30' },
    { date: '2026-03-29', clock: '03:00' },
  ])
})

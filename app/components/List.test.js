import { render, screen, waitFor } from '@testing-library/react-native'
import { View } from 'react-native'
import List from './List'
import Text from './Text'

jest.mock('@shopify/flash-list', () =>
  jest.requireActual('@shopify/flash-list')
)

const layout = { width: 390, height: 80 }

const listOf = (ids) => (
  <List
    query={{ data: ids.map((id) => ({ id })) }}
    renderItem={({ item }) => <Text>{item.id}</Text>}
  />
)

test('takes no harm from the size of a row that has gone meanwhile', async () => {
  View.prototype.measureLayout.mockImplementation((_other, report) =>
    report(0, 0, layout.width, layout.height)
  )
  render(listOf(['first', 'second', 'third']))
  await screen.findByText('third')
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => props.index === 2).props

  screen.rerender(listOf(['first']))
  await waitFor(() => expect(screen.queryAllByText('third').length).toBe(0))
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow()
})

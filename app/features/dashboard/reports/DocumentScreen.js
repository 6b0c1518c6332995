import { useCallback, useMemo, useState } from 'react'
import FigureCards from '../../../components/FigureCards'
import List from '../../../components/List'
import Screen from '../../../components/Screen'
import { cellText, columnLabel } from '../documents/cells'
import DocumentLine, { linesOf } from './DocumentLine'
import ShareButtons from './ShareButtons'

function DocumentList({ query, document, controls, empty }) {
  const [unfolded, setUnfolded] = useState([])
  const lines = useMemo(
    () => (document ? linesOf(document, unfolded) : []),
    [document, unfolded]
  )
  const drawLine = useCallback(
    ({ item }) => (
      <DocumentLine
        line={item}
        onUnfold={({ title }) => setUnfolded((titles) => [...titles, title])}
      />
    ),
    []
  )
  const figures = document?.figures.map((column) => ({
    label: columnLabel(column),
    value: cellText(document, column, document.totals),
  }))
  return (
    <List
      wide
      query={query}
      items={lines}
      getItemType={(line) => line.type}
      ItemSeparatorComponent={null}
      renderItem={drawLine}
      header={
        <>
          {controls}
          {figures && <FigureCards figures={figures} />}
        </>
      }
      empty={empty}
    />
  )
}

// Shows a document (see documents/cells.js) under its `controls`, and shares it.
export default function DocumentScreen({ title, underHeader, ...list }) {
  const { document } = list
  return (
    <Screen
      title={title}
      underHeader={underHeader}
      footer={document && <ShareButtons document={document} />}>
      <DocumentList {...list} />
    </Screen>
  )
}

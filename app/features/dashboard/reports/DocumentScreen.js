import { useState } from 'react'
import FigureCards from '../../../components/FigureCards'
import List from '../../../components/List'
import Screen from '../../../components/Screen'
import { cellText, columnLabel } from '../documents/cells'
import DocumentLine, { linesOf } from './DocumentLine'
import ShareButtons from './ShareButtons'

// Shows a document (see documents/cells.js) under its `controls`, and shares it.
export default function DocumentScreen({
  query,
  document,
  controls,
  empty,
  ...screen
}) {
  const [unfolded, setUnfolded] = useState([])
  const figures = document?.figures.map((column) => ({
    label: columnLabel(column),
    value: cellText(document, column, document.totals),
  }))
  return (
    <Screen
      footer={document && <ShareButtons document={document} />}
      {...screen}>
      <List
        wide
        query={query}
        items={document ? linesOf(document, unfolded) : []}
        getItemType={(line) => line.type}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => (
          <DocumentLine
            line={item}
            onUnfold={({ title }) => setUnfolded([...unfolded, title])}
          />
        )}
        header={
          <>
            {controls}
            {figures && <FigureCards figures={figures} />}
          </>
        }
        empty={empty}
      />
    </Screen>
  )
}

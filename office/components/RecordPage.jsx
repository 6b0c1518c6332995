import { Button } from '@mantine/core'
import { IconPlus } from '@tabler/icons-react'
import { useSearchParams } from 'react-router'
import useOpened from '../hooks/useOpened.js'
import { t } from '../services/words.js'
import Page from './Page.jsx'
import RecordTable from './RecordTable.jsx'

// A page around one `RecordTable`, with its words under `name`. `Editor` opens
// with a blank `record` from the add button or a link to `?add`, and with a
// row's from that row.
export default function RecordPage({
  name,
  Editor,
  rowsOpen = true,
  actions,
  above,
  ...table
}) {
  const [search, setSearch] = useSearchParams()
  const [opened, open, close] = useOpened(search.has('add') ? {} : null)

  function closeEditor() {
    close()
    if (search.has('add')) setSearch({}, { replace: true })
  }

  return (
    <Page
      title={t(`menu.${name}`)}
      intro={t(`${name}.intro`)}
      actions={
        <>
          {actions}
          <Button
            leftSection={<IconPlus aria-hidden size={18} />}
            onClick={() => open({})}>
            {t(`${name}.add`)}
          </Button>
        </>
      }>
      {above}
      <RecordTable
        name={name}
        onOpen={rowsOpen ? open : undefined}
        {...table}
      />
      {opened && <Editor record={opened} onClose={closeEditor} />}
    </Page>
  )
}

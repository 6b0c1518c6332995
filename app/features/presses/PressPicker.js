import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Button from '../../components/Button'
import Card from '../../components/Card'
import CardList from '../../components/CardList'
import Row from '../../components/Row'
import SearchField from '../../components/SearchField'
import Sheet from '../../components/Sheet'
import Status from '../../components/Status'
import { t } from '../../contexts/language'
import { pressMatches } from './gridFilters'
import { noPressesYet, pressStatusLook } from './looks'
import usePresses from './usePresses'

// Calls `onPick` with a press's id, or with null for `noneLabel`.
export default function PressPicker({ noneLabel, onPick, onClose }) {
  const query = usePresses()
  const [search, setSearch] = useState('')
  const matches = query.data?.filter((press) => pressMatches(press, search))

  function pick(id) {
    onPick(id)
    onClose()
  }

  function drawPress({ item: press }) {
    const status = pressStatusLook(press.status)
    const caption = [
      t('presses.line', { line: press.line }),
      press.bladder?.code ?? t('presses.noBladder'),
    ]
    return (
      <Card
        stripe={status.color}
        style={styles.press}
        onPress={() => pick(press.id)}>
        <Row
          title={press.code}
          caption={caption.join(' · ')}
          trailing={<Status {...status} />}
        />
      </Card>
    )
  }

  return (
    <Sheet
      title={t('presses.choose')}
      onClose={onClose}
      footer={
        <Button kind="outline" label={noneLabel} onPress={() => pick(null)} />
      }>
      <CardList
        query={query}
        items={matches}
        renderItem={drawPress}
        header={
          <SearchField
            label={t('presses.search')}
            value={search}
            onChange={setSearch}
            onSubmitEditing={() => matches?.length === 1 && pick(matches[0].id)}
          />
        }
        empty={
          search
            ? { icon: 'search', title: t('presses.noMatch') }
            : noPressesYet()
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ press: { flexGrow: 1, paddingVertical: 6 } })

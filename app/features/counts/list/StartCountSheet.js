import { useState } from 'react'
import Button from '../../../components/Button'
import Card from '../../../components/Card'
import CardList from '../../../components/CardList'
import Notice from '../../../components/Notice'
import Row from '../../../components/Row'
import Scanner from '../../../components/Scanner'
import SearchField from '../../../components/SearchField'
import Sheet from '../../../components/Sheet'
import Status from '../../../components/Status'
import { t } from '../../../contexts/language'
import usePages from '../../../hooks/usePages'
import useSettled from '../../../hooks/useSettled'
import { layout } from '../../../styles/theme'
import { errorText } from '../../../utils/errorText'
import { countStatusLook } from '../looks'
import useCountSessions from './useCountSessions'
import useStartCount from './useStartCount'

export default function StartCountSheet({ onClose }) {
  const [search, setSearch] = useState('')
  const [isScanning, setIsScanning] = useState(false)
  const locations = usePages('/locations', { q: useSettled(search) })
  const running = useCountSessions('running').data
  const { start, isPending, error } = useStartCount(onClose)

  function drawLocation({ item: { id, code, name } }) {
    const session = running?.find(({ locationId }) => locationId === id)
    return (
      <Card style={layout.grow} onPress={() => start({ id })}>
        <Row
          icon="location-outline"
          title={name}
          caption={code !== name && code}
          trailing={session && <Status {...countStatusLook(session)} />}
        />
      </Card>
    )
  }

  return (
    <Sheet
      scroll={isScanning}
      title={t('counts.start.title')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice title={errorText(error)} />}
          <Button
            icon={isScanning ? 'list' : 'scan'}
            kind={isScanning ? 'outline' : 'main'}
            label={t(isScanning ? 'counts.start.choose' : 'counts.start.scan')}
            busy={isPending}
            onPress={() => setIsScanning(!isScanning)}
          />
        </>
      }>
      {isScanning ? (
        <Scanner paused={isPending} onCode={(code) => start({ code })} />
      ) : (
        <CardList
          query={locations}
          renderItem={drawLocation}
          header={
            <SearchField
              label={t('counts.start.search')}
              value={search}
              onChange={setSearch}
            />
          }
          empty={{
            icon: 'location-outline',
            title: t('counts.start.none'),
            message: t('counts.start.noneHelp'),
          }}
        />
      )}
    </Sheet>
  )
}

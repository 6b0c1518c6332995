import { downtimeStatuses } from '#rules/reports/downtime.js'
import CardList from '../../../components/CardList'
import Screen from '../../../components/Screen'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import PressTile from '../../presses/PressTile'
import usePresses from '../../presses/usePresses'

export default function StoppedPressesScreen({ navigation }) {
  const query = usePresses()
  const presses = query.data ?? []
  const stopped = [...downtimeStatuses, 'idle'].flatMap((status) =>
    presses.filter((press) => press.status === status)
  )
  const open = ({ id }) => navigation.navigate('Press', { id })
  return (
    <Screen title={t('dashboard.stopped.title')}>
      <CardList
        query={query}
        items={stopped}
        renderItem={({ item }) => <PressTile press={item} onOpen={open} />}
        header={
          stopped.length > 0 && (
            <Text variant="heading">
              {t('dashboard.stopped.tally', {
                stopped: stopped.length,
                presses: presses.length,
              })}
            </Text>
          )
        }
        empty={
          presses.length > 0
            ? {
                icon: 'play-circle-outline',
                title: t('dashboard.stopped.none'),
              }
            : {
                icon: 'grid-outline',
                title: t('dashboard.notes.noPresses'),
                message: t('dashboard.connect.presses.how'),
              }
        }
      />
    </Screen>
  )
}

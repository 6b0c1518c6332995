import { StyleSheet } from 'react-native'
import CardList from '../../components/CardList'
import Notice from '../../components/Notice'
import Screen from '../../components/Screen'
import Section from '../../components/Section'
import Text from '../../components/Text'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import useAnswer from '../../hooks/useAnswer'
import { space } from '../../styles/theme'
import DueCard from './DueCard'
import SparesCard from './SparesCard'
import { hoursText } from './looks'

const withHeading = (item, index, items) =>
  items[index - 1]?.when === item.when ? item : [{ heading: item.when }, item]

export default function BladdersDueScreen() {
  const query = useAnswer('/bladders/due', null, {
    refetchInterval: REFRESH_EVERY,
  })
  const {
    items,
    shifts = [],
    sizes = [],
    pressesWithoutRate,
  } = query.data ?? {}
  const shiftOfGroup = { this_shift: shifts[0], next_shift: shifts[1] }

  function renderItem({ item }) {
    if (!item.heading) return <DueCard {...item} />
    const shift = shiftOfGroup[item.heading]
    return (
      <Section
        title={t(`bladdersDue.groups.${item.heading}`)}
        aside={shift && hoursText(shift)}
      />
    )
  }

  // What to change comes first, unless there is too little to change it for.
  const spares = sizes.length > 0 ? <SparesCard sizes={sizes} /> : null
  const isShort = sizes.some((size) => size.needed > size.spares)

  return (
    <Screen title={t('presses.shift.BladdersDue.title')}>
      <CardList
        query={query}
        items={items?.flatMap(withHeading)}
        keyExtractor={(item) => item.heading ?? item.pressId}
        getItemType={(item) => (item.heading ? 'heading' : 'press')}
        ListFooterComponent={
          items?.length > 0 ? (
            <>
              {!isShort && spares}
              <Text variant="caption">{t('bladdersDue.laterOnes')}</Text>
            </>
          ) : null
        }
        ListFooterComponentStyle={styles.foot}
        renderItem={renderItem}
        header={
          (pressesWithoutRate > 0 || isShort) && (
            <>
              {pressesWithoutRate > 0 && (
                <Notice
                  kind="info"
                  title={t('bladdersDue.withoutRate', {
                    count: pressesWithoutRate,
                  })}
                  message={t('bladdersDue.withoutRateHelp')}
                />
              )}
              {isShort && spares}
            </>
          )
        }
        empty={{
          icon: 'checkmark-circle-outline',
          title: t('bladdersDue.emptyTitle'),
          message: t('bladdersDue.emptyMessage'),
        }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  foot: { paddingTop: space.lg, gap: space.md },
})

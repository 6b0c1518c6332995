import List from '../../components/List'
import Notice from '../../components/Notice'
import Screen from '../../components/Screen'
import Section from '../../components/Section'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import useAnswer from '../../hooks/useAnswer'
import DueCard from './DueCard'
import SparesCard from './SparesCard'
import { hoursText } from './looks'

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

  function renderItem({ item, index }) {
    if (items[index - 1]?.when === item.when) return <DueCard {...item} />
    const shift = shiftOfGroup[item.when]
    return (
      <Section
        title={t(`bladdersDue.groups.${item.when}`)}
        aside={shift && hoursText(shift)}>
        <DueCard {...item} />
      </Section>
    )
  }

  return (
    <Screen title={t('presses.shift.BladdersDue.title')}>
      <List
        query={query}
        items={items}
        keyExtractor={(item) => item.pressId}
        renderItem={renderItem}
        header={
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
            {sizes.length > 0 && <SparesCard sizes={sizes} />}
          </>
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

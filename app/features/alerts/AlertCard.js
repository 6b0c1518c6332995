import { memo } from 'react'
import { Platform, StyleSheet, Text as Span, View } from 'react-native'
import { alertTone } from '#rules/alerts.js'
import { HOUR, MINUTE } from '#rules/time.js'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Status from '../../components/Status'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import { colors, layout, sizes, space } from '../../styles/theme'
import { formatClock, formatDuration } from '../../utils/format'
import { unbroken } from '../../utils/unbroken'
import AcknowledgeButton from './AcknowledgeButton'
import { alertLook, alertRoute, alertWords } from './looks'
import openAlert from './openAlert'
import { markRead } from './readMarks'

const ICON_SIZE = 22

function ageText({ createdAt }, now) {
  const age = now - Date.parse(createdAt)
  if (age < MINUTE) return t('alerts.now')
  return age < HOUR ? formatDuration(age) : formatClock(createdAt)
}

// A stop may be entered long after it began.
const sinceText = ({ params: { since } }) =>
  since ? ` · ${unbroken(t('alerts.since', { time: formatClock(since) }))}` : ''

// A browser would break a line after the dash of "P-03".
function withCodeWhole(title, code) {
  const start = code ? title.lastIndexOf(code) : -1
  if (start < 0) return title
  return (
    <>
      {title.slice(0, start)}
      <Span style={styles.whole}>{code}</Span>
      {title.slice(start + code.length)}
    </>
  )
}

function AlertCard({ alert, now }) {
  const { read, handled } = alert
  const { icon, color } = alertLook(alert)
  const { title, body } = alertWords(alert)
  const needsAnswer =
    useMay('issues.review') &&
    alertRoute(alert) === 'Issue' &&
    alertTone(alert) === 'urgent' &&
    !handled
  const age = <Text variant="small">{ageText(alert, now)}</Text>

  return (
    <Card
      stripe={read ? colors.card : color}
      style={[styles.card, !read && styles.unread]}>
      <View style={styles.top}>
        <Touchable
          onPress={() => openAlert(alert)}
          style={[styles.main, !read && styles.besideMark]}>
          <Icon name={icon} size={ICON_SIZE} color={color} />
          <View style={[layout.fill, styles.words]}>
            <Text variant={read ? 'body' : 'strong'}>
              {withCodeWhole(title, alert.params.pressCode)}
            </Text>
            <Text variant="caption" numberOfLines={3}>
              {body + sinceText(alert)}
            </Text>
            {handled && (
              <Status
                icon="checkmark-circle"
                color={colors.good}
                label={t(`alerts.handled.${handled.action}`, {
                  name: handled.userName,
                })}
              />
            )}
          </View>
          {read && age}
        </Touchable>
        {!read && (
          <View style={styles.side}>
            {age}
            <Touchable
              aria-label={t('alerts.markRead', { title })}
              onPress={() => markRead(alert)}
              style={styles.mark}>
              <Icon name="mail-open-outline" color={colors.actionText} />
            </Touchable>
          </View>
        )}
      </View>
      {needsAnswer && (
        <AcknowledgeButton key={alert.id} alert={alert} style={styles.answer} />
      )}
    </Card>
  )
}

export default memo(AlertCard)

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  unread: { backgroundColor: colors.raised },
  top: { flexGrow: 1, flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md },
  besideMark: { paddingRight: 0 },
  whole: Platform.select({ web: { whiteSpace: 'nowrap' }, default: {} }),
  words: { gap: 2 },
  side: {
    minWidth: sizes.mainAction,
    alignItems: 'flex-end',
    padding: space.md,
    paddingLeft: space.sm,
  },
  // It lies over the whole side, the time included.
  mark: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    paddingTop: 34,
    paddingRight: space.md,
  },
  answer: {
    margin: space.md,
    marginTop: 0,
    marginLeft: ICON_SIZE + 2 * space.md,
  },
})

import { useNavigation } from '@react-navigation/native'
import Badge from '../../components/Badge'
import Button from '../../components/Button'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Row from '../../components/Row'
import Section from '../../components/Section'
import { REFRESH_EVERY } from '../../config/settings'
import { t } from '../../contexts/language'
import usePages from '../../hooks/usePages'
import { colors } from '../../styles/theme'
import { formatMoment } from '../../utils/format'
import { issueStatusLook, issueTitle, severityLook } from './looks'

// Shows nothing when there are none. A colleague's issue has no id, and does not open.
export default function OpenIssuesOnPress({ pressId, title }) {
  const navigation = useNavigation()
  const query = usePages(
    `/presses/${pressId}/open-issues`,
    { limit: 3 },
    { refetchInterval: REFRESH_EVERY }
  )
  if (!query.data?.length) return null
  return (
    <Section title={title}>
      <Card>
        {query.data.map(
          ({ id, category, severity, status, capturedAt }, index) => {
            const { icon, color, label } = issueStatusLook(status)
            return (
              <Row
                key={id ?? index}
                icon={icon}
                iconColor={color}
                title={issueTitle({ category })}
                caption={`${label} · ${formatMoment(capturedAt)}`}
                trailing={
                  <>
                    <Badge {...severityLook(severity)} />
                    {id && <Icon name="chevron-forward" color={colors.muted} />}
                  </>
                }
                onPress={id && (() => navigation.navigate('Issue', { id }))}
              />
            )
          }
        )}
        {query.hasNextPage && (
          <Button
            kind="link"
            label={t('issues.moreOpen')}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Card>
    </Section>
  )
}

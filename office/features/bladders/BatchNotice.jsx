import Notice from '../../components/Notice.jsx'
import TextLink from '../../components/TextLink.jsx'
import { t } from '../../services/words.js'

// Says that a batch is registered, and leads to the labels of just that batch.
export default function BatchNotice({ count, first, last }) {
  const labels = new URLSearchParams({
    kind: 'bladders',
    firstCode: first,
    lastCode: last,
  })
  return (
    <Notice kind="success">
      {t('bladders.batch.done', { count, first, last })}{' '}
      <TextLink to={`/labels?${labels}`} underline="always">
        {t('bladders.batch.print', { count })}
      </TextLink>
    </Notice>
  )
}

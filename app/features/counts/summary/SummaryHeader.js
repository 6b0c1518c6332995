import { View } from 'react-native'
import Counters from '../../../components/Counters'
import RefreshFailure from '../../../components/RefreshFailure'
import Status from '../../../components/Status'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { colors, layout } from '../../../styles/theme'
import CountNotice from '../CountNotice'
import { countStatusLook, lastStepText } from '../looks'

const partColors = {
  differing: colors.amber,
  uncounted: colors.muted,
  matching: colors.good,
}

export default function SummaryHeader({ query, count, parts, only, onOnly }) {
  const { session } = count
  return (
    <>
      <View style={[layout.wrap, layout.spread]}>
        <Status variant="strong" {...countStatusLook(session)} />
        <Text variant="caption">{lastStepText(session)}</Text>
      </View>
      <RefreshFailure query={query} />
      <CountNotice count={count} stages={['recount', 'discarded', 'late']} />
      <Counters
        value={only}
        onChange={onOnly}
        options={Object.entries(partColors).map(([part, color]) => ({
          value: part,
          color,
          count: parts[part].length,
          label: t(`counts.parts.${part}`),
        }))}
      />
    </>
  )
}

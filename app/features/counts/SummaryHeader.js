import { View } from 'react-native'
import Counters from '../../components/Counters'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'
import { countStatusLook, lastStepText } from './looks'

const partColors = {
  differing: colors.amber,
  uncounted: colors.muted,
  matching: colors.good,
}

export default function SummaryHeader({ session, parts, only, onOnly }) {
  return (
    <>
      <View style={[layout.wrap, layout.spread]}>
        <Status variant="strong" {...countStatusLook(session)} />
        <Text variant="caption">{lastStepText(session)}</Text>
      </View>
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

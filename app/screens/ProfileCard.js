import { StyleSheet, View } from 'react-native'
import { may } from '#rules/permissions.js'
import Avatar from '../components/Avatar'
import Card from '../components/Card'
import Text from '../components/Text'
import { t } from '../contexts/language'
import { colors, layout, space } from '../styles/theme'

export default function ProfileCard({ user }) {
  const { supervisorName } = user
  return (
    <Card style={styles.card}>
      <Avatar large name={user.displayName} />
      <View style={layout.fill}>
        <Text variant="code">{user.displayName}</Text>
        <Text
          variant="label"
          color={
            colors.actionText
          }>{`${t(`roles.${user.role}`)} · ${user.employeeNo}`}</Text>
        <Text variant="caption">{user.email}</Text>
        {may(user, 'leave.send') && (
          <Text variant="caption">
            {supervisorName
              ? t('me.supervisor', { name: supervisorName })
              : t('me.noSupervisor')}
          </Text>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
  },
})

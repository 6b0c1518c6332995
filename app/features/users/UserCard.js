import { StyleSheet, View } from 'react-native'
import Avatar from '../../components/Avatar'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'

export default function UserCard({ user }) {
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text variant="strong" style={layout.shrink}>
            {user.displayName}
          </Text>
          {!user.active && (
            <Badge label={t('users.inactive')} color={colors.muted} />
          )}
        </View>
        <Text
          variant="caption"
          color={
            colors.text
          }>{`${t(`roles.${user.role}`)} · ${user.employeeNo}`}</Text>
        <Text variant="caption">{user.email}</Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
})

import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'
import CardList from '../../components/CardList'
import SearchField from '../../components/SearchField'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { useSession } from '../../contexts/session'
import usePages from '../../hooks/usePages'
import useSettled from '../../hooks/useSettled'
import UserCard from './UserCard'

export default function UserListPane() {
  const { serverUrl } = useSession()
  const [search, setSearch] = useState('')
  const q = useSettled(search.trim())
  const query = usePages(
    '/users',
    { q },
    { placeholderData: keepPreviousData, ...(q && { persister: undefined }) }
  )
  return (
    <CardList
      query={query}
      renderItem={({ item }) => <UserCard user={item} />}
      header={
        <>
          <SearchField
            label={t('users.search')}
            value={search}
            onChange={setSearch}
          />
          <Text selectable variant="caption">
            {t('users.readOnly', { address: `${serverUrl}/office` })}
          </Text>
        </>
      }
      empty={{ icon: 'search', title: t('users.noMatch') }}
    />
  )
}

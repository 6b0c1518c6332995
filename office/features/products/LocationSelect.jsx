import { Select } from '@mantine/core'
import { useDebouncedValue } from '@mantine/hooks'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { t } from '../../services/words.js'

const SEPARATOR = ' · '

// The server does the searching, as a plant may have thousands of locations.
export default function LocationSelect(props) {
  const [search, setSearch] = useState('')
  const [q] = useDebouncedValue(search.replace(SEPARATOR, ' '), 200)
  const { data } = useQuery({
    queryKey: ['/locations', { q }],
    placeholderData: keepPreviousData,
  })
  return (
    <Select
      searchable
      label={t('fields.locationCode')}
      maxLength={200}
      data={data?.items.map(({ id, code, name }) => ({
        value: id,
        label: name + SEPARATOR + code,
      }))}
      filter={({ options }) => options}
      onSearchChange={setSearch}
      nothingFoundMessage={t(q ? 'stock.noSuchLocation' : 'stock.noLocations')}
      {...props}
    />
  )
}

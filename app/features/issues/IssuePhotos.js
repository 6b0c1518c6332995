import { useState } from 'react'
import Choices from '../../components/Choices'
import Section from '../../components/Section'
import Sheet from '../../components/Sheet'
import Touchable from '../../components/Touchable'
import { t } from '../../contexts/language'
import { layout } from '../../styles/theme'
import PhotoSlots from './PhotoSlots'
import ServerPhoto from './ServerPhoto'

export default function IssuePhotos({ urls }) {
  const [openIndex, setOpenIndex] = useState(null)
  if (urls.length === 0) return null
  const options = urls.map((_url, value) => ({
    value,
    label: t('photos.numbered', { number: value + 1 }),
  }))

  const drawThumbnail = ({ value, label }) => (
    <Touchable
      aria-label={t('photos.open', { number: value + 1 })}
      onPress={() => setOpenIndex(value)}
      style={layout.fill}>
      <ServerPhoto url={urls[value]} size="thumbnail" label={label} />
    </Touchable>
  )

  return (
    <Section title={t('photos.title')}>
      <PhotoSlots slots={options.map(drawThumbnail)} />
      {openIndex !== null && (
        <Sheet
          title={options[openIndex].label}
          onClose={() => setOpenIndex(null)}
          footer={
            urls.length > 1 && (
              <Choices
                fill
                label={t('photos.title')}
                options={options}
                value={openIndex}
                onChange={setOpenIndex}
              />
            )
          }>
          <ServerPhoto
            url={urls[openIndex]}
            size="picture"
            label={options[openIndex].label}
          />
        </Sheet>
      )}
    </Section>
  )
}

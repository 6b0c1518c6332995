import { t } from '../contexts/language'
import { colors } from '../styles/theme'
import Field from './Field'
import IconButton from './IconButton'
import OwnForm from './OwnForm'

export default function SearchField({ label, value, onChange, ...props }) {
  return (
    <OwnForm>
      <Field
        bare
        icon="search"
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              size={20}
              label={t('common.clear')}
              color={colors.muted}
              onPress={() => onChange('')}
            />
          )
        }
        {...props}
      />
    </OwnForm>
  )
}

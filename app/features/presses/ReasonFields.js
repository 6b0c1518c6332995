import Choices from '../../components/Choices'
import Field from '../../components/Field'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'

// A reason is a chip, free text, or both. `code` and `text` are two fields of a form.
export default function ReasonFields({ label, codes, columns, code, text }) {
  const options = codes.map((value) => ({
    value,
    label: t(`reasons.${value}`),
    color: colors.amber,
  }))

  function choose(value) {
    code.onChange(value)
    // Either one is enough, so a chip also clears the complaint about the text.
    text.onChange(text.value)
  }

  return (
    <>
      <Choices
        columns={columns}
        optional
        label={label}
        options={options}
        {...code}
        onChange={choose}
      />
      <Field
        bare
        label={t('pressEdit.ownWordsFor', { label })}
        placeholder={t('pressEdit.ownWords')}
        maxLength={300}
        {...text}
      />
    </>
  )
}

import { isErrorCode } from '#rules/english.js'
import { t } from '../contexts/language'

export const errorText = (error) =>
  isErrorCode(error.code)
    ? t(`errors.${error.code}`, error.params)
    : t('common.deviceError')

import { colorsTuple, createTheme } from '@mantine/core'
import { colors, radii } from '#rules/theme.js'
import { t } from './services/words.js'

export const theme = createTheme({
  fontFamily: 'Inter, sans-serif',
  headings: { fontFamily: '"Fauna One", Inter, serif', fontWeight: '400' },
  defaultRadius: radii.control,
  primaryColor: 'action',
  primaryShade: 6,
  // Every fill is light enough to take the dark ink.
  autoContrast: true,
  luminanceThreshold: 0.15,
  black: colors.ink,
  cursorType: 'pointer',
  respectReducedMotion: true,
  colors: {
    action: colorsTuple(colors.actionText).with(6, colors.action),
    red: colorsTuple(colors.danger),
    dark: [
      colors.text,
      colors.muted,
      colors.muted,
      colors.muted,
      colors.divider,
      colors.raised,
      colors.card,
      colors.bar,
      colors.canvas,
      colors.ink,
    ],
  },
  components: {
    Card: { defaultProps: { radius: radii.card, padding: 'lg' } },
    Drawer: {
      defaultProps: { closeButtonProps: { 'aria-label': t('common.close') } },
    },
    // As a <header>, each would be the page's second banner.
    DrawerHeader: { defaultProps: { component: 'div' } },
    ModalHeader: { defaultProps: { component: 'div' } },
    Modal: {
      defaultProps: { centered: true, padding: 'lg', withCloseButton: false },
    },
    Notification: {
      defaultProps: { bg: colors.raised, withBorder: true },
    },
    PasswordInput: {
      defaultProps: {
        visibilityToggleButtonProps: {
          'aria-label': t('access.reveal'),
          tabIndex: 0,
        },
      },
    },
    Select: { defaultProps: { allowDeselect: false } },
  },
})

export const cssVariables = () => ({
  variables: Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color])
  ),
  light: {},
  dark: { '--mantine-color-bright': colors.text },
})

import { DarkTheme } from '@react-navigation/native'
import { Platform, StyleSheet } from 'react-native'
import { colors } from '#rules/theme.js'

export * from '#rules/theme.js'

export const space = { xs: 4, sm: 8, cards: 10, md: 12, lg: 16, xl: 24 }
export const sizes = {
  touch: 48,
  mainAction: 56,
  stripe: 6,
  photo: 72,
  column: 620,
  tablet: 720,
}

export const fonts = {
  title: 'FaunaOne',
  regular: 'InterRegular',
  strong: 'InterSemiBold',
  bold: 'InterBold',
}

const face = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
})

export const type = StyleSheet.create({
  brand: face(fonts.title, 38, 48),
  title: face(fonts.title, 22, 29),
  heading: face(fonts.title, 15, 21, colors.heading),
  figure: face(fonts.bold, 24, 30),
  code: face(fonts.bold, 18, 24),
  strong: face(fonts.strong, 15, 21),
  body: face(fonts.regular, 15, 21),
  label: face(fonts.strong, 14, 19),
  caption: face(fonts.regular, 13, 18, colors.muted),
  small: face(fonts.regular, 12, 16, colors.muted),
  badge: face(fonts.bold, 12, 16, colors.ink),
})

// For things in a row that are equally wide, until one needs more for its words.
export const evenShare = (share) =>
  Platform.select({
    web: { flexGrow: 1, flexBasis: share, minWidth: 'fit-content' },
    default: { flexGrow: 1, minWidth: share },
  })

const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' }
const row = { flexDirection: 'row', alignItems: 'center', gap: space.sm }
const spread = { ...row, justifyContent: 'space-between' }

export const layout = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centerText: { textAlign: 'center' },
  // Centred lines of like length, so that no word is left alone on the last.
  balanced: {
    textAlign: 'center',
    ...Platform.select({ web: { textWrap: 'balance' } }),
  },
  row,
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  spread,
  // A card's last line, level with its neighbour's on a tablet.
  cardFoot: { ...spread, marginTop: 'auto', flexWrap: 'wrap', rowGap: 2 },
  stack: { gap: space.sm },
  // A card of Rows, which bring their own height.
  rows: { gap: 0, paddingVertical: space.xs },
  // One of two buttons in a row.
  half: { ...evenShare('35%'), flexShrink: 1, paddingHorizontal: 6 },
  // Keeps a form or a record readable on a tablet.
  column,
  page: { ...column, padding: space.lg, gap: space.lg },
  widePage: { padding: space.lg, gap: space.lg },
  // A record that heads a list, spaced like a page.
  overview: { gap: space.lg, paddingTop: space.xs },
  pressed: { opacity: 0.7 },
})

// Paper draws only the dialogs' backdrop.
export const paperTheme = { dark: true, colors: { backdrop: colors.scrim } }

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.actionText,
    background: colors.canvas,
    card: colors.bar,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
}

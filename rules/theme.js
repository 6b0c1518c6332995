// Every colour of the app, the back office and the printed pages.
export const colors = {
  canvas: '#0f1a24',
  bar: '#182c39',
  card: '#1a2f3d',
  raised: '#243b4b',
  divider: '#2c3e50',
  outline: '#6f8596',
  text: '#faebd7',
  muted: '#a9bac5',
  action: '#10a2a7',
  // White on the teal is only 3.1:1, so every fill takes this ink.
  ink: '#06161b',
  actionText: '#4fd1d5',
  heading: '#cfa96e',
  good: '#2ecc71',
  info: '#5cb3f5',
  planned: '#c3a1ff',
  danger: '#ff8577',
  amber: '#f5b041',
  scrim: '#06161bcc',
  paper: '#ffffff',
}

export const pressStatusColors = {
  running: colors.good,
  idle: colors.muted,
  bladder_change: colors.info,
  maintenance: colors.planned,
  down: colors.danger,
}

export const wearColors = {
  ok: colors.action,
  due: colors.amber,
  over: colors.danger,
}

export const severityColors = {
  low: colors.muted,
  medium: colors.info,
  high: colors.amber,
  critical: colors.danger,
}

export const issueStatusColors = {
  open: colors.amber,
  acknowledged: colors.info,
  resolved: colors.good,
  rejected: colors.muted,
}

export const radii = { control: 8, card: 12 }

// The attributes of an SVG circle and path.
export const logo = {
  viewBox: '0 0 100 100',
  tread: {
    cx: 50,
    cy: 50,
    r: 43,
    stroke: colors.action,
    strokeWidth: 12,
    strokeDasharray: '17.5 5.015',
  },
  chevrons: {
    d: 'M34 36l14 14-14 14M54 36l14 14-14 14',
    stroke: colors.heading,
    strokeWidth: 7,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  },
}

export default {
  labels: {
    intro:
      "The app's scanner reads these. Print them at actual size, not scaled to fit.",
    print: { one: 'Print 1 label', other: 'Print %{count} labels' },
    kind: 'Labels for',
    search: 'Only those matching',
    all: 'All',
    symbol: 'Kind of code',
    symbols: { qr: 'QR, for cameras', bars: 'Bars, for laser scanners' },
    paper: 'Sheet',
    papers: { A4: 'A4, 21 labels', letter: 'US Letter, 30 labels' },
    line: 'Line %{line}',
    bladder: '%{size} · %{cureLimit} cures',
    empty: 'Nothing of this kind is registered yet.',
  },
}

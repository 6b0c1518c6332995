export default {
  labels: {
    intro:
      "The app's scanner reads these. Print them at actual size, not scaled to fit.",
    which: 'Which labels',
    how: 'How to print',
    print: {
      zero: 'Print labels',
      one: 'Print 1 label',
      other: 'Print %{count} labels',
    },
    kind: 'Labels for',
    search: 'Only those matching',
    all: 'All',
    firstCode: 'From code',
    lastCode: 'To code',
    symbol: 'Kind of code',
    symbols: { qr: 'QR, for cameras', bars: 'Bars, for laser scanners' },
    paper: 'Sheet',
    papers: { A4: 'A4, 21 labels', letter: 'US Letter, 30 labels' },
    start: 'Start at',
    place: {
      zero: 'The top of a new sheet',
      one: 'Label 2 of a used sheet',
      other: 'Label %{number} of a used sheet',
    },
    line: 'Line %{line}',
    bladder: '%{size} · limit\u00a0%{cureLimit}',
    more: 'There are more. Print these, then go to the next page.',
    empty: 'Nothing of this kind is registered yet.',
  },
}

const TOP = 10
const VALUE_AXIS = 44
const DATE_AXIS = 22
const MAX_BAR_WIDTH = 44
const LETTER_WIDTH = 6.6

// Zero and up to three round values, the last of which is at least `highest`.
function ticksUpTo(highest) {
  const rough = highest / 3
  const power = 10 ** Math.floor(Math.log10(rough))
  const step = [1, 2, 3, 5, 10].find((round) => round * power >= rough) * power
  const length = Math.ceil(highest / step) + 1
  return Array.from({ length }, (_, index) => index * step)
}

export const widthOf = (labels) =>
  Math.max(...labels.map((label) => label.length)) * LETTER_WIDTH

// As many of the dates as fit, always with the last.
function datesThatFit(labels, { groupWidth, middleOf, width }) {
  const labelWidth = widthOf(labels)
  const overhang = Math.max(0, labelWidth - groupWidth) / 2
  const every = Math.ceil((labelWidth + 2 * overhang) / groupWidth)
  return labels
    .map((label, group) => ({
      label,
      x: Math.min(middleOf(group), width - labelWidth / 2),
    }))
    .filter((_, group) => (labels.length - 1 - group) % every === 0)
}

export default function geometry({
  width,
  height,
  highest,
  tickText,
  dateLabels,
  slotCount,
}) {
  const values = ticksUpTo(highest)
  const left = Math.max(VALUE_AXIS, widthOf(values.map(tickText)) + 10)
  const base = height - DATE_AXIS
  const groupWidth = (width - left) / dateLabels.length
  const slotWidth = Math.min((groupWidth * 0.86) / slotCount, MAX_BAR_WIDTH)
  const middleOf = (group) => left + (group + 0.5) * groupWidth
  const yOf = (value) => base - (value / values.at(-1)) * (base - TOP)
  return {
    left,
    top: TOP,
    base,
    barWidth: slotWidth * 0.86,
    xOf: ({ group, slot }) =>
      middleOf(group) + (slot - (slotCount - 1) / 2) * slotWidth,
    yOf,
    ticks: values.map((value) => ({ y: yOf(value), label: tickText(value) })),
    dates: datesThatFit(dateLabels, { groupWidth, middleOf, width }),
  }
}

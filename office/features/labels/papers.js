// In millimetres. Both are the commonest address-label sheets of their paper size.
export const papers = {
  A4: {
    width: 210,
    height: 297,
    columns: 3,
    rows: 7,
    labelWidth: 63.5,
    labelHeight: 38.1,
    gap: 2.5,
  },
  letter: {
    width: 215.9,
    height: 279.4,
    columns: 3,
    rows: 10,
    labelWidth: 66.7,
    labelHeight: 25.4,
    gap: 3.2,
  },
}

export const labelsPerSheet = (paper) =>
  papers[paper].columns * papers[paper].rows

// Keeps a short phrase, such as a date and its time, on one line.
export const unbroken = (text) => text.replace(/ /g, '\u00a0')

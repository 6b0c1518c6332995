// Joins functions that each stop something into one.
export const stopAll = (stops) => () => stops.forEach((stop) => stop?.())

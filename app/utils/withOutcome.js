// A query redraws its screen only for the fields that have been read. A quick
// failure comes before the content that would read `error` is drawn.
export function withOutcome(query) {
  void [query.data, query.error]
  return query
}

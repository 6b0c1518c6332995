export default {
  errors: {
    database_unavailable:
      'The plant server cannot reach its database. Try again in a moment.',
    storage_full:
      "The plant server's disk is full, so this was not saved. Tell the information department.",
  },
}

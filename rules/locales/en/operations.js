export default {
  errors: {
    database_unavailable:
      'The plant server cannot reach its database. Try again in a moment.',
    saving_paused:
      'This was accepted, but a fault on the plant server paused its saving. The rest is saved as soon as the fault is cleared. Tell the information department.',
    still_saving:
      'An earlier import or count is still being saved. Try again in a moment. If this goes on, tell the information department.',
    storage_full:
      "The plant server's disk is full, so this was not saved. Tell the information department.",
  },
}

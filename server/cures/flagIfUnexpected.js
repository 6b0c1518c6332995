// Flags a press that is recorded as stopped, and yet made cures at the time `at`.
// Its next edit clears the flag.
export async function flagIfUnexpected(trx, press, at) {
  if (press.status === 'running' || at < press.statusSince) return
  await trx
    .updateTable('presses')
    .set({ curingUnexpectedly: 1 })
    .where('id', '=', press.id)
    .execute()
}

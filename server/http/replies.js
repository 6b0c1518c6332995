export function created(reply, record) {
  reply.code(201)
  return record
}

// A repeated clientId answers 200 with the record as it now stands.
export const createdOrRepeated = (reply, { record, isRepeat }) =>
  isRepeat ? record : created(reply, record)

export const noContent = (reply) => reply.code(204).send()

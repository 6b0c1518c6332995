import { apiKeyOf, createApiKey, revokeApiKey } from '#server/keys/apiKeys.js'

// Only for show: their secrets are thrown away.
export async function seedKeys({ db, users: { admin } }) {
  const add = (name, ...scopes) => createApiKey(db, admin, { name, scopes })
  const trial = await add('Line A trial', 'cures')
  await revokeApiKey(db, admin, trial.id)
  await add('ERP', 'stock')
  const controllers = await add('Press controllers', 'cures')
  // Looking a key up is what marks it as used.
  await apiKeyOf(db, controllers.key)
}

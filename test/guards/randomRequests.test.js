import assert from 'node:assert/strict'
import { it } from 'node:test'
import { difference, pick, range } from 'es-toolkit'
import { onEachEngine } from '#test/engines.js'
import { fileForm, lines } from '#test/imports.js'
import { photoForm } from '#test/photos.js'
import { openBusyPlant } from './busyPlant.js'
import { PUBLIC, expectedAccess } from './expectedAccess.js'
import { randomValues } from './randomValues.js'
import { operationIn } from './routeTable.js'

const SEED = process.env.TEST_SEED ?? '20270107'
const ROUNDS = Number(process.env.TEST_FUZZ_ROUNDS ?? 4)
// From valid, through nearly valid, to junk.
const ODDNESS = [0, 0.1, 0.3, 0.9]
// Neither takes a value. One never ends, and the other would end its caller's token.
const LEFT_OUT = ['GET /events', 'POST /auth/logout']

// JSON writes have the most ways to go wrong, and cost little.
const WRITES_PER_ROUND = 5

const nouns = {
  presses: 'press',
  bladders: 'bladder',
  products: 'product',
  locations: 'location',
}
const nounOf = (subject) => nouns[subject] ?? subject

// Keeps the first and the latest few texts of each field, for later requests to use.
function learn(known, noun, value, name) {
  if (typeof value === 'string') {
    const [first = value, ...later] = known.get(name) ?? []
    known.set(name, [first, ...later.slice(-3), value])
  } else if (Array.isArray(value)) {
    for (const item of value) learn(known, noun, item, name)
  } else if (value?.constructor === Object) {
    const ofNoun = (!name || name === 'items') && {
      [`${noun}Id`]: value.id,
      [`${noun}Code`]: value.code,
    }
    for (const [field, part] of Object.entries({ ...value, ...ofNoun }))
      learn(known, noun, part, field)
  }
}

function knownValuesOf({ spare, photo, issue, message, count, ...others }) {
  const known = new Map([
    ['timeZone', ['Asia/Ho_Chi_Minh', 'America/Santiago']],
    ...[
      'dryRun',
      'invite',
      'addLocations',
      'retired',
      'low',
      'unread',
      'installable',
      'active',
    ].map((flag) => [flag, ['true', 'false']]),
  ])
  const records = {
    ...others,
    photos: photo,
    issues: issue,
    'leave-messages': message,
    'count-sessions': count,
  }
  for (const [noun, record] of [...Object.entries(records), ['bladder', spare]])
    learn(known, noun, record)
  return known
}

const asText = (value) =>
  encodeURIComponent(
    (typeof value === 'string'
      ? value
      : String(JSON.stringify(value))
    ).toWellFormed()
  )

function addressFor(path, { parameters = [] }, random, oddness) {
  const noun = nounOf(path.split('/')[1])
  const query = []
  let address = path
  for (const { name, schema, required, in: place } of parameters) {
    const value = (share) =>
      asText(random.valueFor(schema, name === 'id' ? `${noun}Id` : name, share))
    if (place === 'path')
      address = address.replace(`:${name}`, value(oddness / 3))
    else if (required || random.chance(0.25))
      query.push(`${name}=${value(name === 'after' ? 1 : oddness)}`)
  }
  if (random.chance(oddness / 5)) query.push(...query)
  return `${address}?${query.join('&')}`
}

async function bodyFor(path, { requestBody }, random, oddness, plant) {
  const damaged = (file) =>
    random.chance(oddness / 2)
      ? Buffer.concat([
          file.subarray(0, random.below(file.length)),
          random.bytes(40),
        ])
      : file
  if (path === '/photos') return photoForm(damaged(plant.photoBytes))
  if (/^\/imports\/\w+(\/preview)?$/.test(path)) {
    const template = await plant.admin.ok.get(
      `/imports/${path.split('/')[2]}/template`
    )
    const [header] = String(template).trim().split('\r\n')
    const cell = (name) => {
      const type = /qty|count|limit|level|defects/i.test(name)
        ? 'number'
        : 'string'
      return JSON.stringify(random.valueFor({ type }, name, oddness))
    }
    const rows = random.several(() => header.split(',').map(cell).join())
    return fileForm(damaged(Buffer.from(lines(header, ...rows))))
  }
  const schema = requestBody?.content['application/json']?.schema
  if (!schema) return undefined
  const value = random.valueFor(schema, 'body', oddness)
  return { toJSON: () => value }
}

async function openRandomCaller(plant) {
  const { paths } = await plant.guest.ok.get('/openapi.json')
  const known = knownValuesOf(plant.records)
  const random = randomValues(SEED, known)
  // Renaming or retiring the other records would leave later requests nothing to reach.
  const expendable = {
    'PATCH /users/:id': await plant.addUser('employee'),
    'PATCH /presses/:id': await plant.addPress(),
    'PATCH /products/:id': await plant.addProduct(),
    'PATCH /locations/:id': await plant.admin.ok.post('/locations', {
      code: 'YARD',
      name: 'Yard',
    }),
  }

  async function send(route, operation, oddness) {
    const [method, path] = route.split(' ')
    const allowed = expectedAccess.get(route)
    const caller =
      allowed === PUBLIC
        ? plant.guest
        : random.oneOf(Object.values(pick(plant.callers, allowed)))
    const address = expendable[route]
      ? path.replace(':id', expendable[route].id)
      : addressFor(path, operation, random, oddness)
    if (route === 'PUT /presses/:id') {
      known.set('updatedAt', [(await caller.get(address)).body.updatedAt])
      known.set('bladderInId', known.get('bladderId'))
    }
    const sent = await bodyFor(path, operation, random, oddness, plant)
    const { status, body } = await caller[method.toLowerCase()](address, sent)
    if (status < 300 && allowed !== PUBLIC)
      learn(known, nounOf(path.split('/')[1]), body)
    return {
      route,
      address,
      sent: JSON.stringify(sent),
      status,
      error: body.error,
    }
  }

  return async function* tryRoute(route, oddness) {
    const operation = operationIn(paths, route)
    for (
      let left = operation.requestBody ? WRITES_PER_ROUND : 1;
      left > 0;
      left--
    )
      yield send(route, operation, oddness)
  }
}

const isSound = ({ status, error }) =>
  status < 300 ||
  (status < 500 &&
    error?.code &&
    error.message &&
    !error.message.includes('[missing'))

onEachEngine('random requests', (engine) => {
  it(`never get a server error, and every refusal names its cause (seed ${SEED})`, async (t) => {
    const tryRoute = await openRandomCaller(await openBusyPlant(t, engine))
    const routes = difference([...expectedAccess.keys()], LEFT_OUT)
    const outcomes = []
    for (const round of range(ROUNDS)) {
      const oddness = ODDNESS[round % ODDNESS.length]
      for (const route of routes)
        for await (const outcome of tryRoute(route, oddness))
          outcomes.push(outcome)
    }

    assert.deepEqual(
      outcomes.filter((outcome) => !isSound(outcome)),
      []
    )
    const { size } = new Set(
      outcomes.filter(({ status }) => status < 300).map(({ route }) => route)
    )
    const reach = `${outcomes.length} requests, with a success on ${size} of ${routes.length} routes`
    t.diagnostic(reach)
    assert.ok(size > routes.length / 2, reach)
  })
})

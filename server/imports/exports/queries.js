import { selectUsers } from '../../accounts/records.js'
import { selectIssues } from '../../issues/records.js'
import { outputKinds } from './cureRows.js'

const byCode = (table, columns) => (db) =>
  db.selectFrom(table).select(columns).orderBy(`${table}.sortKey`)

const within =
  (column, { from, to }) =>
  (query) =>
    query.where(column, '>=', from).where(column, '<', to)

const timeOfStep = (eb, statuses) =>
  eb
    .selectFrom('issueTimeline')
    .select('at')
    .whereRef('issueId', '=', 'issues.id')
    .where('issueTimeline.status', 'in', statuses)

export const exportQueries = {
  users: (db) =>
    selectUsers(db)
      .select('lead.employeeNo as supervisorEmployeeNo')
      .orderBy('users.employeeKey'),

  presses: byCode('presses', ['code', 'line']),

  bladders: (db) =>
    byCode('bladders', [
      'bladders.id',
      'bladders.code',
      'size',
      'cureLimit',
      'cureCount',
    ])(db)
      .leftJoin('presses', 'installedBladderId', 'bladders.id')
      .select('presses.code as pressCode'),

  products: byCode('products', ['code', 'barcode', 'name', 'unit', 'minLevel']),

  locations: byCode('locations', ['code', 'name']),

  stock: (db) =>
    db
      .selectFrom('stockLevels')
      .innerJoin('products', 'products.id', 'productId')
      .innerJoin('locations', 'locations.id', 'locationId')
      .select([
        'products.code as productCode',
        'locations.code as locationCode',
        'qty',
      ])
      .orderBy('products.sortKey')
      .orderBy('locations.sortKey'),

  cures: (db, range) =>
    db
      .selectFrom('presses')
      .crossJoin('cureLedger')
      .whereRef('presses.id', '=', 'pressId')
      .select([
        'code as pressCode',
        'at',
        'count',
        'defects',
        'clientId',
        'kind',
        'seq',
      ])
      .where('kind', 'in', outputKinds)
      .$call(within('at', range))
      .orderBy('at')
      .orderBy('seq'),

  issues: (db, range) =>
    selectIssues(db)
      .select((eb) => [
        timeOfStep(eb, ['acknowledged']).as('acknowledgedAt'),
        timeOfStep(eb, ['resolved', 'rejected']).as('closedAt'),
      ])
      .$call(within('capturedAt', range))
      .orderBy('issues.seq'),

  counts: (db, range) =>
    db
      .selectFrom('countSessions')
      .innerJoin('countLines', 'sessionId', 'countSessions.id')
      .innerJoin('locations', 'locations.id', 'locationId')
      .innerJoin('products', 'products.id', 'productId')
      .innerJoin('users', 'users.id', 'scannedBy')
      .select(['sessionId', 'status', 'openedAt', 'closedAt'])
      .select(['expectedQty', 'countedQty', 'scannedAt', 'unit'])
      .select([
        'locations.code as locationCode',
        'products.code as productCode',
        'products.name as productName',
        'displayName as scannedByName',
      ])
      .where('removed', '=', 0)
      .where(
        'sessionId',
        'in',
        db
          .selectFrom('countSessions')
          .select('id')
          .$call(within('openedAt', range))
      )
      .orderBy('countSessions.seq')
      .orderBy('products.sortKey'),
}

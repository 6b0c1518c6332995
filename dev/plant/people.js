import { hashPassword } from '#server/accounts/secrets.js'
import { newId } from '#server/db/ids.js'
import { addReadyUser } from '../accounts.js'

export const emailOf = (login) => `${login}@plant.example`

const people = {
  admin: { displayName: 'Ines Duarte', role: 'admin' },
  executive: { displayName: 'Helen Whitaker', role: 'executive' },
  manager: { displayName: 'Marek Novak', role: 'manager' },
  supervisor: {
    displayName: 'Sofia Reyes',
    role: 'supervisor',
    reportsTo: 'manager',
  },
  technician: {
    displayName: 'Tomas Lindqvist',
    role: 'technician',
    reportsTo: 'supervisor',
  },
  employee: {
    displayName: 'Linh Tran',
    role: 'employee',
    reportsTo: 'supervisor',
  },
  inactive: { displayName: 'Owen Pryce', role: 'employee', active: false },
}

export const logins = [...Object.keys(people), 'unregistered']

export async function seedPeople({ db, passwordOf }) {
  const users = {}
  let number = 1000
  for (const [login, { reportsTo, ...person }] of Object.entries(people)) {
    const input = {
      ...person,
      email: emailOf(login),
      employeeNo: `E${++number}`,
      supervisorId: users[reportsTo]?.id,
    }
    users[login] = await addReadyUser(db, users.admin, input, passwordOf(login))
  }

  const email = emailOf('unregistered')
  const passwordHash = await hashPassword(passwordOf('unregistered'))
  await db.write((trx) =>
    trx
      .insertInto('credentials')
      .values({ authUid: newId(), email, emailKey: email, passwordHash })
      .execute()
  )
  return { users }
}

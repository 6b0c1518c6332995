// Drives the back office by the names that an admin reads.
export function asOffice(page) {
  const find = (role, name) => page.getByRole(role, { name, exact: true })
  const input = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))

  const office = {
    page,
    find,
    input,
    click: (name, role = 'button') => find(role, name).last().click(),
    open: (name) =>
      page
        .getByRole('navigation')
        .getByRole('link', { name, exact: true })
        .click(),
    see: (words) =>
      page.getByText(words).filter({ visible: true }).first().waitFor(),

    async fill(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel))
        await input(label).fill(value)
    },

    async select(label, option) {
      await input(label).click()
      await office.click(option, 'option')
    },

    // Saves the open drawer, and waits for it to close.
    async save(label = 'Save') {
      await office.click(label)
      await page.getByRole('dialog').waitFor({ state: 'detached' })
    },

    async createPlant({ displayName, employeeNo, email, password }) {
      await office.fill({
        'Plant name': 'North works',
        'Your name': displayName,
        'Employee number': employeeNo,
        'Work e-mail': email,
        Password: password,
      })
      await office.click('Create the plant')
    },

    async signIn(email, password) {
      await office.fill({ 'Work e-mail': email, Password: password })
      await office.click('Sign in')
    },
  }
  return office
}

export const deskSize = { viewport: { width: 1440, height: 900 } }

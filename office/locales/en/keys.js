export default {
  keys: {
    intro:
      'A key lets press controllers or the ERP send data without signing in.',
    add: 'New key',
    create: 'Create key',
    search: 'Search name',
    empty:
      'No keys yet. Create one for each system that will send cures or stock movements.',
    nameHelp: 'The system that will use it, such as "Line A controllers".',
    created: 'Created',
    lastUsed: 'Last used',
    never: 'Never',
    access: 'Access',
    revoked: 'Revoked',
    scopes: {
      cures: {
        label: 'Send cures',
        help: 'Record cures and defects for any press.',
      },
      stock: {
        label: 'Exchange stock',
        help: 'Send stock movements, and read the stock ledger.',
      },
    },
    key: 'Key',
    keyHelp: 'Send it with each request, as "Authorization: Bearer KEY".',
    shownOnce: 'Copy the key now. It cannot be shown again.',
    copy: 'Copy key',
    copied: 'Copied',
    done: 'Done',
    revoke: 'Revoke',
    revokeNamed: 'Revoke %{name}',
    revokeHelp:
      'The key stops working at once, and for good. What it has already sent stays.',
    wasRevoked: '%{name} revoked',
  },
}

export default {
  home: {
    starting:
      'Work down this list, and the plant is ready for its first shift.',
    running: 'How the feeds, the mail and the backups are doing.',
    setUp: 'Set-up',
    progress: '%{done} of %{total} done',
    done: 'Done',
    toDo: 'To do',
    steps: {
      users: {
        title: 'Register the staff',
        help: 'Each gets a role, and an invitation or a starting password.',
      },
      presses: {
        title: 'Register the presses',
        help: 'One for each cavity, with its line.',
      },
      bladders: {
        title: 'Register the bladders',
        help: 'An import can also say which press each one is in.',
      },
      products: {
        title: 'Register the products',
        help: 'With their barcodes and minimum levels.',
      },
      locations: {
        title: 'Register the stock locations',
        help: 'The stores and racks that are counted.',
      },
      stock: {
        title: 'Enter the opening stock',
        help: 'What each location holds. By hand, open each product.',
      },
      phones: {
        title: 'Sign in on a phone',
        help: "It needs the server's address and the plant certificate.",
      },
      cures: {
        title: 'Record the first cures',
        help: 'From press controllers, or the cure sheet in the app.',
      },
    },
    ways: {
      import: 'Import a file',
      byHand: 'Enter by hand',
      connect: 'Show me how',
      key: 'Make a key',
      shifts: 'Check shifts',
    },
    health: 'Health',
    spares: 'Spare bladders',
    lastChanges: 'Last changes',
    allChanges: 'See all',
    cards: {
      cure: 'Last cure',
      movement: 'Last stock change',
      mail: 'Mail',
      backup: 'Last backup',
    },
    justNow: 'Just now',
    never: 'None yet',
    noCureHelp: 'Until cures arrive, no bladder shows wear.',
    noMovementHelp: 'From the ERP, an import or a count.',
    noMail: 'No mail server',
    noMailHelp: 'Invitations and urgent alerts are not mailed.',
    unsent: '%{count} not sent',
    unsentHelp: 'The Mail page gives each cause.',
    noFailures: 'No failures',
    noFailuresHelp: 'No mail has been refused.',
    backupOff: 'Turned off',
    backupOffHelp: 'This server makes no daily backup.',
    noBackupHelp: 'One is made every day.',
  },
}

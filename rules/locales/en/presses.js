export default {
  errors: {
    press_changed: 'Press changed by another user',
    press_retired: '%{press} is retired.',
    press_not_empty: 'Take the bladder out of %{press} before retiring it.',
    unknown_press: 'This press is not registered.',
    unknown_bladder: 'This bladder is not registered.',
    no_bladder_to_remove: '%{press} has no bladder to remove.',
    press_occupied:
      '%{press} already holds a bladder. Return it to stock or scrap it.',
    bladder_scrapped: '%{bladder} was scrapped and cannot be installed.',
    bladder_in_use: '%{bladder} is already installed in a press.',
    bladder_worn:
      '%{bladder} has reached its cure limit and cannot be installed.',
    running_needs_bladder:
      '%{press} cannot run without a bladder. Install one, or choose another status.',
    reason_required: 'Give the reason why the press is stopped.',
    changed_too_early:
      'That is before the last change recorded for this press or bladder.',
  },
  pressStatuses: {
    running: 'Running',
    idle: 'Idle',
    down: 'Down',
    bladder_change: 'Bladder change',
    maintenance: 'Maintenance',
  },
  bladderStates: {
    stock: 'In stock',
    installed: 'Installed',
    scrapped: 'Scrapped',
  },
  reasons: {
    bladder_leak: 'Bladder leak',
    steam_leak: 'Steam leak',
    low_platen_temperature: 'Low platen temperature',
    stuck_steam_trap: 'Stuck steam trap',
    vacuum_fault: 'Vacuum fault',
    loader_jam: 'Loader jam',
    hydraulic_leak: 'Hydraulic leak',
    life_reached: 'Life reached',
    pinhole_leak: 'Pinhole leak',
    deformed: 'Deformed',
    burst: 'Burst',
    crease: 'Crease',
    clamp_tear: 'Clamp tear',
  },
}

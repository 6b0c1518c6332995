import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openClockedPlant, tableOf } from '#test/clockedPlant.js'
import { onEachEngine } from '#test/engines.js'
import { anIssue } from '#test/plant.js'

// The production week of 2 to 8 March 2026 runs 168 hours, from Monday 06:00 to Monday 06:00.
const week = 'from=2026-03-02&to=2026-03-08'
const march = (day, clock) => `2026-03-0${day}T${clock}+01:00`
const iso = (day, clock) => new Date(march(day, clock)).toISOString()
const minutes = (count) => count * 60
const hours = (count) => count * 3600

const running = { status: 'running' }
const down = (reasonCode) => ({ status: 'down', reasonCode })
const scrap = (reasonCode) => ({ bladderOut: { to: 'scrapped', reasonCode } })

async function liveTheWeek(t, engine) {
  const plant = await openClockedPlant(t, engine, march(1, '12:00'))
  const { edit, cure, technician, manager } = plant
  const p1 = await plant.addPress({ code: 'P-1', line: 'A' })
  const p2 = await plant.addPress({ code: 'P-2', line: 'A' })
  const p10 = await plant.addPress({ code: 'P-10', line: 'B' })
  const employee = await plant.addUser('employee')
  const issues = {}

  async function fit(press, change, code, fields) {
    const { id } = await plant.addBladder({
      code,
      size: 'S',
      cureLimit: 100,
      ...fields,
    })
    await edit(press, { ...change, bladderInId: id })
  }
  async function report(name, user, fields) {
    issues[name] = await user.ok.post('/issues', anIssue(fields))
  }
  const answer = (name, action) =>
    manager.ok.post(`/issues/${issues[name].id}/${action}`, {
      note: 'Seen to.',
    })

  // prettier-ignore
  const story = [
    [1, '12:00', () => fit(p1, running, 'B-1', { cureCount: 20 })],
    [1, '12:00', () => fit(p2, running, 'B-4')],
    [1, '12:00', () => fit(p10, running, 'B-5', { size: 'L', cureLimit: 200 })],
    [1, '12:00', () => report('old', employee, { category: 'quality', pressId: p2.id, severity: 'critical' })],
    [2, '03:00', () => cure(p2, 7)],
    [2, '04:00', () => edit(p2, down('steam_leak'))],
    [2, '07:00', () => edit(p2, running)],
    [2, '08:00', () => cure(p1, 40, 1)],
    [2, '09:00', () => cure(p2, 50, 2)],
    [2, '13:00', () => edit(p1, down('steam_leak'))],
    [2, '13:00', () => report('steam', technician, { category: 'press', pressId: p1.id })],
    [2, '13:05', () => answer('steam', 'acknowledge')],
    [2, '15:30', () => answer('steam', 'resolve')],
    [2, '15:30', () => edit(p1, running)],
    [3, '15:00', () => cure(p1, 35)],
    [3, '16:00', () => cure(p10, 60, 1)],
    [4, '09:00', () => report('noise', employee, { category: 'press', pressId: p2.id })],
    [4, '09:30', () => answer('noise', 'reject')],
    [4, '10:00', () => edit(p1, { status: 'bladder_change', ...scrap('life_reached') })],
    [4, '10:30', () => fit(p1, running, 'B-2')],
    [5, '06:00', () => edit(p2, { status: 'maintenance', statusReason: 'Seals' })],
    [5, '10:00', () => edit(p2, { status: 'idle' })],
    [5, '22:00', () => edit(p2, running)],
    [5, '23:30', () => cure(p1, 30, 3)],
    [6, '05:00', () => cure(p1, 10, 1)],
    [6, '22:30', () => report('spill', technician, { category: 'safety' })],
    [6, '22:40', () => answer('spill', 'acknowledge')],
    [6, '23:00', () => edit(p1, down('bladder_leak'))],
    [6, '23:20', () => report('leak', technician, { pressId: p1.id, capturedAt: march(6, '23:00:00') })],
    [6, '23:35', () => answer('leak', 'acknowledge')],
    [7, '00:00', () => fit(p1, { ...down('vacuum_fault'), ...scrap('pinhole_leak') }, 'B-3')],
    [7, '00:30', () => answer('leak', 'resolve')],
    [7, '00:30', () => edit(p1, running)],
    [9, '03:00', () => cure(p10, 25, 2)],
    [9, '04:00', () => edit(p10, { status: 'down', statusReason: 'Loud bang' })],
    [9, '04:20', () => edit(p10, scrap('burst'))],
    [9, '06:00', () => cure(p2, 43)],
  ]
  for (const [day, clock, happen] of story) {
    plant.at(march(day, clock))
    await happen()
  }
  plant.at(march(9, '09:00'))
  return { ...plant, issues }
}

function assertTable(rows, fields, expected) {
  assert.deepEqual(tableOf([rows].flat(), fields.flat()), expected)
}

onEachEngine('a week worked out apart from the code', (engine) => {
  test('matches every figure', async (t) => {
    const { manager, technician, issues } = await liveTheWeek(t, engine)
    const read = manager.ok.get
    const output = ['cures', 'defects', 'defectPercent']

    await t.test('of the dashboard', async () => {
      const { kpis, series } = await read(`/dashboard?${week}`)
      assert.deepEqual(kpis, {
        outputToday: 43,
        output: 250,
        defectPercent: 4,
        presses: 3,
        pressesRunning: 2,
        pressesDown: 1,
        openIssues: 2,
        criticalIssues: 1,
        lowStockItems: 0,
        lowSinceToday: 0,
      })
      assertTable(
        series.shifts,
        ['date', 'shift', output],
        [
          ['2026-03-02', 1, 90, 3, 3.33],
          ['2026-03-03', 2, 95, 1, 1.05],
          ['2026-03-05', 3, 40, 4, 10],
          ['2026-03-08', 3, 25, 2, 8],
        ]
      )
      const nights = await read(`/dashboard?${week}&shift=3`)
      assertTable(nights.kpis, ['output', 'outputToday'], [[65, 43]])
    })

    await t.test('of output', async () => {
      const { totals, byLine, byPress } = await read(`/reports/output?${week}`)
      assertTable(totals, output, [[250, 10, 4]])
      assertTable(
        byLine,
        ['line', output],
        [
          ['A', 165, 7, 4.24],
          ['B', 85, 3, 3.53],
        ]
      )
      assertTable(
        byPress,
        ['pressCode', output],
        [
          ['P-1', 115, 5, 4.35],
          ['P-2', 50, 2, 4],
          ['P-10', 85, 3, 3.53],
        ]
      )
      const nights = await read(`/reports/output?${week}&shift=3`)
      assertTable(nights.totals, output, [[65, 6, 9.23]])
    })

    await t.test('of downtime', async () => {
      const figures = [
        'runningSeconds',
        'downtimeSeconds',
        'stops',
        'failures',
        'availabilityPercent',
        'mtbfSeconds',
        'mttrSeconds',
      ]
      const report = await read(`/reports/downtime?${week}`)
      assertTable(report.totals, figures, [
        [hours(480.5), hours(11.5), 7, 4, 97.66, hours(120.125), hours(1.75)],
      ])
      assertTable(
        report.byPress,
        ['pressCode', figures],
        [
          ['P-2', hours(151), hours(5), 2, 1, 96.79, hours(151), hours(1)],
          [
            'P-1',
            hours(163.5),
            hours(4.5),
            4,
            2,
            97.32,
            hours(81.75),
            hours(2),
          ],
          ['P-10', hours(166), hours(2), 1, 1, 98.81, hours(166), hours(2)],
        ]
      )
      assertTable(
        report.byReason,
        ['status', 'reasonCode', 'downtimeSeconds', 'stops'],
        [
          ['maintenance', null, hours(4), 1],
          ['down', 'steam_leak', hours(3.5), 2],
          ['down', null, hours(2), 1],
          ['down', 'bladder_leak', hours(1), 1],
          ['bladder_change', null, hours(0.5), 1],
          ['down', 'vacuum_fault', hours(0.5), 1],
        ]
      )
      // Of P-1's stop from 13:00 to 15:30, the late shift has the part after 14:00.
      const lates = await read(`/reports/downtime?${week}&shift=2`)
      assertTable(lates.totals, figures, [
        [hours(158.5), hours(1.5), 1, 1, 99.06, hours(158.5), hours(1.5)],
      ])
      // P-10 is still down, and it is now 09:00.
      const today = await read('/reports/downtime?days=1')
      assertTable(today.totals, figures, [
        [hours(6), hours(3), 1, 1, 66.67, hours(6), hours(3)],
      ])
    })

    await t.test('of bladder life', async () => {
      const figures = [
        'scrapped',
        'earlyFailures',
        'meanCures',
        'meanLimit',
        'lifePercent',
      ]
      const report = await read(`/reports/bladder-life?${week}`)
      assertTable(report.totals, figures, [[3, 2, 73.33, 133.33, 55]])
      assertTable(
        report.bySize,
        ['size', figures],
        [
          ['L', 1, 1, 85, 200, 42.5],
          ['S', 2, 1, 67.5, 100, 67.5],
        ]
      )
      assertTable(
        report.byCause,
        ['reasonCode', figures],
        [
          ['burst', 1, 1, 85, 200, 42.5],
          ['pinhole_leak', 1, 1, 40, 100, 40],
        ]
      )
      assertTable(
        report.shortestLives,
        ['code', 'cureCount', 'lifePercent'],
        [
          ['B-2', 40, 40],
          ['B-5', 85, 42.5],
        ]
      )
      const earlies = await read(`/reports/bladder-life?${week}&shift=1`)
      assertTable(earlies.totals, figures, [[1, 0, 95, 100, 95]])
    })

    await t.test('of issues', async () => {
      const figures = [
        'reported',
        'open',
        'resolved',
        'rejected',
        'acknowledgeSeconds',
        'resolveSeconds',
      ]
      const report = await read(`/reports/issues?${week}`)
      assertTable(report.totals, figures, [
        [4, 1, 2, 1, minutes(10), minutes(110)],
      ])
      assertTable(
        report.byCategory,
        ['category', figures],
        [
          ['press', 2, 0, 1, 1, minutes(5), minutes(150)],
          ['bladder', 1, 0, 1, 0, minutes(15), minutes(70)],
          ['safety', 1, 1, 0, 0, minutes(10), null],
        ]
      )
      assertTable(
        report.byPress,
        ['pressCode', figures],
        [
          ['P-1', 2, 0, 2, 0, minutes(10), minutes(110)],
          [null, 1, 1, 0, 0, minutes(10), null],
          ['P-2', 1, 0, 0, 1, null, null],
        ]
      )
      const nights = await read(`/reports/issues?${week}&shift=3`)
      assertTable(nights.totals, figures, [
        [2, 1, 1, 0, minutes(12.5), minutes(70)],
      ])
    })

    const stopFields = [
      'pressCode',
      'reasonCode',
      'startedAt',
      'endedAt',
      'stoppedSeconds',
    ]

    await t.test("of Friday night's handover", async () => {
      const handover = await read('/handover?date=2026-03-06&shift=3')
      assertTable(
        handover.totals,
        [output, 'openIssues'],
        [[null, null, null, 2]]
      )
      assertTable(handover.stops, stopFields, [
        ['P-1', 'bladder_leak', iso(6, '23:00'), iso(7, '00:00'), hours(1)],
        ['P-1', 'vacuum_fault', iso(7, '00:00'), iso(7, '00:30'), hours(0.5)],
      ])
      assertTable(
        handover.bladderChanges,
        [
          'changedAt',
          'bladderOutCode',
          'bladderOutReasonCode',
          'bladderInCode',
        ],
        [[iso(7, '00:00'), 'B-2', 'pinhole_leak', 'B-3']]
      )
      assert.deepEqual(
        [handover.previous, handover.next, handover.bladdersDue],
        [
          { date: '2026-03-06', shift: 2 },
          { date: '2026-03-07', shift: 1 },
          null,
        ]
      )
    })

    await t.test(
      "of Wednesday's bladder change, entered in two steps",
      async () => {
        const { bladderChanges } = await read(
          '/handover?date=2026-03-04&shift=1'
        )
        assertTable(
          bladderChanges,
          ['changedAt', 'bladderOutCode', 'bladderInCode'],
          [[iso(4, '10:00'), 'B-1', 'B-2']]
        )
      }
    )

    await t.test('of the latest two handovers', async () => {
      const current = await read('/handover')
      const last = await read(
        `/handover?${new URLSearchParams(current.previous)}`
      )
      assertTable(last.byLine, ['line', output], [['B', 25, 2, 8]])
      assertTable(current.totals, output, [[43, 0, 0]])
      assertTable([...last.stops, ...current.stops], stopFields, [
        ['P-10', null, iso(9, '04:00'), null, hours(2)],
        ['P-10', null, iso(9, '04:00'), null, hours(3)],
      ])
      for (const { bladdersDue } of [last, current])
        assertTable(bladdersDue, ['pressCode', 'curesLeft'], [['P-2', 0]])
      assert.equal(current.next, null)
    })

    await t.test(
      "and hides a colleague's words from a technician",
      async () => {
        const [colleagues, own] = (await technician.ok.get('/handover'))
          .openIssues
        assert.deepEqual(colleagues.issue, {
          category: 'quality',
          severity: 'critical',
          status: 'open',
          capturedAt: iso(1, '12:00'),
        })
        assert.equal(own.issue.id, issues.spill.id)
        const [seenByManager] = (await read('/handover')).openIssues
        assert.equal(seenByManager.issue.description, issues.old.description)
      }
    )
  })
})

import fc from 'fast-check'

// Seeded, so that every run tries the same cases. TEST_SEED tries others.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270107) })

export default fc

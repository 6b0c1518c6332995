import { run } from './steps.js'

run('node scripts/prepare.js')
run('npm run --silent lint')
run('node --test rules server test/browser')
run('npm test --silent', { cwd: 'app' })

import {parseArgs} from 'node:util';
import {simulateDays} from './simulateDays';

const {values} = parseArgs({
  options: {
    days: {type: 'string', default: '1000'},
    seed: {type: 'string', default: '1'},
  },
});

simulateDays(Number(values.seed), Number(values.days), ({dayCount, failures}) =>
  console.log(`${dayCount} days, ${failures.length} failed`),
).then(report => {
  console.log(report);
  process.exit(report.failures.length === 0 && report.dayCount > 0 ? 0 : 1);
});

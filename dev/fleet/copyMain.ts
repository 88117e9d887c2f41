import {describeError} from '../../server/src/log';
import {readSettings} from '../../server/src/settings';
import {startServer} from '../../server/src/startServer';

// The server with the durations given as its argument. Asked anything, it answers with its peak memory.
let peakBytes = 0;
setInterval(() => {
  peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
}, 50);
process.on('message', () => process.send?.(peakBytes));
process.on('disconnect', () => process.exit(1));

await startServer(readSettings(process.env), {
  worker: JSON.parse(process.argv[2] ?? '{}'),
}).catch(error => {
  console.error(`A copy cannot start. ${describeError(error).message}`);
  process.exit(1);
});

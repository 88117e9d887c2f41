// Plain JavaScript, because a thread starts without the loader that runs TypeScript from source.
import {readFile} from 'node:fs/promises';
import {parentPort, workerData} from 'node:worker_threads';
import decode from 'heic-decode';

const pixels = await decode({buffer: await readFile(workerData)});
parentPort.postMessage(pixels, [pixels.data.buffer]);

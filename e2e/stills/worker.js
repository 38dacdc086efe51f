import { parentPort, workerData } from 'node:worker_threads'
import { judgeSeed } from './judge.js'

for (const seed of workerData) parentPort.postMessage(judgeSeed(seed))

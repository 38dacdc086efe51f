import lazyComponent from '../core/lazyComponent'

// What other screens show of the Data screen's code, which is downloaded later.

const loadChunk = () => import('../../navigation/dataChunk')

export const LazyLastSeen = lazyComponent(() => loadChunk().then(chunk => chunk.LastSeen))
export const LazyLiveGraph = lazyComponent(() => loadChunk().then(chunk => chunk.LiveGraph))
export const LazyRunLimitNotice = lazyComponent(() => loadChunk().then(chunk => chunk.RunLimitNotice))

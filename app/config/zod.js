import { z } from 'zod'

// Zod would compile its checks with `new Function`, which the page's content policy forbids and Hermes runs slowly.
z.config({ jitless: true })

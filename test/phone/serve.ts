import { startCommunity } from '../groups/realServer'
import { newRider } from '../groups/riders'

// Runs in a process of its own, since Jest's phone environment is no place for a server.
const server = await startCommunity({ at: Date.now() })
process.once('disconnect', () => void server.close())
process.send({ token: (await newRider(server)).token, url: server.url })

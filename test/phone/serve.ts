import { startCommunity } from '../groups/realServer'
import { newRider } from '../groups/riders'

// Runs in a process of its own, since Jest's phone environment is no place for a server.
const server = await startCommunity()
process.once('disconnect', () => void server.close())
process.send({ nowMs: server.clock.now(), token: (await newRider(server)).token, url: server.url })

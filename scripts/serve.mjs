// Serves a folder on localhost: node scripts/serve.mjs FOLDER. PORT chooses the port.
import { createServer } from 'node:http'

import serve from 'serve-handler'

const port = process.env.PORT || '4848'
if (!/^\d+$/.test(port) || Number(port) > 65535) {
  console.error(`PORT is "${port}". Use a number from 1 to 65535.`)
  process.exit(1)
}

const options = { public: process.argv[2], directoryListing: false }
const server = createServer((request, response) => serve(request, response, options))

server.on('error', (error) => {
  console.error(`Cannot serve on port ${port} (${error.code}). Choose another with PORT.`)
  process.exit(1)
})
server.listen(Number(port), '127.0.0.1', () => {
  console.log(`Feedback Suppression Audio is at http://localhost:${server.address().port}`)
})

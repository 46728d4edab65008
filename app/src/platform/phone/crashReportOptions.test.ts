import { expect, test } from 'vitest'

import { crashReportOptions } from './crashReportOptions'

const PRIVATE = ['-34.92871', 'way to nan', 'rider@example.com', 'secret-token', 'stopId=6665']

test('a report keeps the stack and the anonymous id, and nothing about the rider', () => {
  const leak = PRIVATE.join(' ')
  const stacktrace = {
    frames: [{ filename: 'app:///index.bundle', function: 'request', lineno: 7 }],
  }
  const report = crashReportOptions.beforeSend({
    breadcrumbs: [{ data: { url: leak } }],
    contexts: { device: { model: 'Pixel 9', name: leak }, state: { leak } },
    exception: {
      values: [
        {
          mechanism: { data: { leak }, type: 'onerror' },
          stacktrace,
          type: 'TimeoutError',
          value: leak,
        },
      ],
    },
    extra: { leak },
    message: leak,
    request: { headers: { authorization: leak }, url: leak },
    tags: { leak },
    transaction: leak,
    user: { email: leak, id: 'installation', ip_address: leak },
  })

  for (const text of PRIVATE) expect(JSON.stringify(report)).not.toContain(text)
  expect(report.user).toEqual({ id: 'installation' })
  expect(report.exception.values[0]).toMatchObject({ stacktrace, type: 'TimeoutError' })
})

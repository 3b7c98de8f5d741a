import { createFakeDevicePolicy } from '@/dev/fake-device-policy'
import { createMemoryStorage } from '@/test/memory-storage'
import { runSecurityChecks } from './security-checks'

const ENCRYPTION_POLICY = { requirePin: false, requireEncryption: true }

function buildDevicePolicy({ isAdminSupported = true } = {}) {
  return createFakeDevicePolicy({ storage: createMemoryStorage(), isAdminSupported })
}

test.each([
  [{ requirePin: false, requireEncryption: false }, []],
  [{ requirePin: true, requireEncryption: false }, ['admin', 'pin']],
  [{ requirePin: false, requireEncryption: true }, ['admin', 'encryption']],
  [{ requirePin: true, requireEncryption: true }, ['admin', 'encryption', 'pin']],
])('the policy %j requires the checks %j', async (policy, expectedTypes) => {
  const results = await runSecurityChecks(policy, buildDevicePolicy(), jest.fn())

  expect(results.map((result) => result.type)).toEqual(expectedTypes)
})

test('a platform without device administrators omits that check', async () => {
  const devicePolicy = buildDevicePolicy({ isAdminSupported: false })

  const results = await runSecurityChecks(ENCRYPTION_POLICY, devicePolicy, jest.fn())

  expect(results).toEqual([{ type: 'encryption', hasPassed: true }])
})

test('a check that throws fails and is reported', async () => {
  const devicePolicy = buildDevicePolicy()
  const onError = jest.fn()
  jest.spyOn(devicePolicy, 'isStorageEncrypted').mockRejectedValue(new Error('context lost'))

  const results = await runSecurityChecks(ENCRYPTION_POLICY, devicePolicy, onError)

  expect(results).toContainEqual({ type: 'encryption', hasPassed: false })
  expect(onError).toHaveBeenCalledWith(new Error('context lost'))
})

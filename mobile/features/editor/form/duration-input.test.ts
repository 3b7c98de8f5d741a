import { buildClient, buildGuidelines } from '@/test/builders'
import { buildFormContext, buildTimeValues } from '@/test/form-context'
import { resolveDuration, stepHours } from './duration-input'

const quarterHourContext = buildFormContext({
  codes: { clients: [buildClient({ guidelines: buildGuidelines({ roundingMinutes: 15 }) })] },
})

it('rounds typed hours with the client’s unit', () => {
  expect(resolveDuration(buildTimeValues({ hours: '0.1' }), quarterHourContext)).toEqual({
    durationMinutes: 15,
    unroundedSeconds: 360,
  })
})

it('steps by the client’s unit', () => {
  expect(stepHours(buildTimeValues({ hours: '1' }), 1, quarterHourContext)).toBe('1.25')
})

it('steps from empty hours to the firm’s minimum', () => {
  const context = buildFormContext({ firm: { minEntryHours: '0.2' } })

  expect(stepHours(buildTimeValues({ hours: '' }), 1, context)).toBe('0.2')
})

import { TZDate } from '@date-fns/tz'
import { lightFormat } from 'date-fns/lightFormat'
import { createPickerTimeZone } from './picker-time-zone'

const LOCAL_DATE = new Date(2027, 6, 1, 0, 15)

describe.each([
  ['America/Los_Angeles', 'Etc/GMT+8'],
  ['Europe/London', 'Etc/GMT+0'],
  ['Asia/Kolkata', 'Etc/GMT-5'],
  ['Pacific/Kiritimati', 'Etc/GMT-14'],
])('in %s', (localZoneName, expectedName) => {
  const timeZone = createPickerTimeZone(new TZDate(2027, 0, 22, localZoneName))

  test(`the picker's zone is ${expectedName}`, () => {
    expect(timeZone.name).toBe(expectedName)
  })

  test('a picker value has the wall-clock date and time of the local date', () => {
    const shownValue = new TZDate(timeZone.toPickerValue(LOCAL_DATE), timeZone.name)

    expect(lightFormat(shownValue, 'yyyy-MM-dd HH:mm')).toBe('2027-07-01 00:15')
  })

  test('toLocalDate is the inverse of toPickerValue', () => {
    expect(timeZone.toLocalDate(timeZone.toPickerValue(LOCAL_DATE))).toEqual(LOCAL_DATE)
  })
})

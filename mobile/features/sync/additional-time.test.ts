import { buildTimer } from '@/test/builders'
import { findOverriddenTime, type TimerConflict } from './additional-time'

const NOW = new Date('2027-01-22T14:00:00Z')

function formatInstant(time: string) {
  return `2027-01-22T${time}:00Z`
}

function buildPausedTimer(minutes: number, actionTime: string) {
  return buildTimer({
    state: 'paused',
    startedAt: null,
    accumulatedSeconds: minutes * 60,
    updatedAt: formatInstant(actionTime),
  })
}

function buildRunningTimer(minutes: number, startTime: string, actionTime = startTime) {
  const startedAt = formatInstant(startTime)
  return buildTimer({ ...buildPausedTimer(minutes, actionTime), state: 'running', startedAt })
}

function countOverriddenMinutes(conflict: TimerConflict) {
  return (findOverriddenTime(conflict, NOW)?.seconds ?? 0) / 60
}

describe('at 14:00, of a timer that both phones had paused at 20 minutes', () => {
  const base = buildPausedTimer(20, '10:20')

  test.each([
    ['an ended period', buildPausedTimer(80, '12:00'), buildRunningTimer(20, '13:00'), 60],
    ['a running period', buildRunningTimer(20, '11:00'), buildPausedTimer(25, '11:05'), 175],
    ['a period that overlaps', buildRunningTimer(20, '11:00'), buildRunningTimer(20, '12:00'), 60],
    ['an edit before a deduction', buildPausedTimer(20, '11:00'), buildPausedTimer(10, '12:00'), 0],
    [
      'a period under one minute',
      buildPausedTimer(20.5, '11:00'),
      buildPausedTimer(20, '12:00'),
      0,
    ],
  ])('counts the minutes missing from %s', (_label, loser, winner, expected) => {
    expect(countOverriddenMinutes({ base, winner, loser })).toBe(expected)
  })
})

describe('at 14:00, of a timer that both phones had running since 10:00', () => {
  const base = buildRunningTimer(0, '10:00')

  test.each([
    ['an addition', buildRunningTimer(30, '10:00', '10:10'), buildPausedTimer(60, '11:00'), 30],
    ['an earlier pause', buildPausedTimer(30, '10:30'), buildPausedTimer(60, '11:00'), 0],
    [
      'an edit of details',
      buildRunningTimer(0, '10:00', '10:30'),
      buildPausedTimer(10, '11:00'),
      0,
    ],
    ['an automatic pause', buildPausedTimer(20, '10:00'), buildPausedTimer(10, '10:10'), 0],
  ])('counts the minutes missing from %s', (_label, loser, winner, expected) => {
    expect(countOverriddenMinutes({ base, winner, loser })).toBe(expected)
  })
})

import { buildTimer } from '@/test/builders'
import { findOverriddenTime, type TimerConflict } from './additional-time'

const NOW = new Date('2027-01-22T14:00:00Z')

function formatInstant(time: string) {
  return `2027-01-22T${time}:00Z`
}

function buildPaused(minutes: number, actionTime: string) {
  return buildTimer({
    state: 'paused',
    startedAt: null,
    accumulatedSeconds: minutes * 60,
    updatedAt: formatInstant(actionTime),
  })
}

function buildRunning(minutes: number, startTime: string, actionTime = startTime) {
  const startedAt = formatInstant(startTime)
  return buildTimer({ ...buildPaused(minutes, actionTime), state: 'running', startedAt })
}

function countOverriddenMinutes(conflict: TimerConflict) {
  return (findOverriddenTime(conflict, NOW)?.seconds ?? 0) / 60
}

describe('at 14:00, of a timer that both phones had paused at 20 minutes', () => {
  const base = buildPaused(20, '10:20')

  test.each([
    ['an ended period', buildPaused(80, '12:00'), buildRunning(20, '13:00'), 60],
    ['a running period', buildRunning(20, '11:00'), buildPaused(25, '11:05'), 175],
    ['a period that overlaps', buildRunning(20, '11:00'), buildRunning(20, '12:00'), 60],
    ['an edit before a deduction', buildPaused(20, '11:00'), buildPaused(10, '12:00'), 0],
    ['a period under one minute', buildPaused(20.5, '11:00'), buildPaused(20, '12:00'), 0],
  ])('counts the minutes missing from %s', (_label, loser, winner, expected) => {
    expect(countOverriddenMinutes({ base, winner, loser })).toBe(expected)
  })
})

describe('at 14:00, of a timer that both phones had running since 10:00', () => {
  const base = buildRunning(0, '10:00')

  test.each([
    ['an addition', buildRunning(30, '10:00', '10:10'), buildPaused(60, '11:00'), 30],
    ['an earlier pause', buildPaused(30, '10:30'), buildPaused(60, '11:00'), 0],
    ['an edit of details', buildRunning(0, '10:00', '10:30'), buildPaused(10, '11:00'), 0],
    ['an automatic pause', buildPaused(20, '10:00'), buildPaused(10, '10:10'), 0],
  ])('counts the minutes missing from %s', (_label, loser, winner, expected) => {
    expect(countOverriddenMinutes({ base, winner, loser })).toBe(expected)
  })
})

import {
  buildActivityCode,
  buildLocalExpenseEntry,
  buildLocalTimeEntry,
  buildTask,
} from '@/test/builders'
import { buildFormContext } from '@/test/form-context'
import { findRecentTexts, suggestValues } from './last-used'

const NEW_ENTRY = { kind: 'time', matterId: 'matter-1' } as const

it('suggests the task of the matter’s newest time entry', () => {
  const entries = [
    buildLocalTimeEntry({ taskId: 'older', createdAt: '2027-01-20T10:00:00Z' }),
    buildLocalTimeEntry({ taskId: 'newer', createdAt: '2027-01-21T10:00:00Z' }),
    buildLocalTimeEntry({ taskId: 'unrelated', matterId: 'matter-2' }),
    buildLocalExpenseEntry(),
  ]
  const tasks = ['older', 'newer', 'unrelated'].map((id) => buildTask({ id }))

  expect(suggestValues(NEW_ENTRY, buildFormContext({ entries, codes: { tasks } })).taskId).toBe(
    'newer',
  )
})

it('does not suggest an activity that has closed', () => {
  const context = buildFormContext({
    entries: [buildLocalTimeEntry({ activityCodeId: 'activity-1' })],
    codes: { activityCodes: [buildActivityCode({ open: false })] },
  })

  expect(suggestValues(NEW_ENTRY, context).activityCodeId).toBeNull()
})

it('does not suggest an option that a user-defined field no longer has', () => {
  const context = buildFormContext({
    entries: [buildLocalTimeEntry({ udf: { site: 'Court' } })],
    firm: {
      udfDefs: [
        {
          key: 'site',
          label: 'Site',
          type: 'code',
          required: true,
          appliesTo: 'time',
          options: ['Office'],
        },
      ],
    },
  })

  expect(suggestValues(NEW_ENTRY, context).udf).toEqual({})
})

it('lists each recent narrative once, newest first', () => {
  const entries = [
    buildLocalTimeEntry({ narrative: 'Draft brief', createdAt: '2027-01-19T10:00:00Z' }),
    buildLocalTimeEntry({ narrative: 'Draft brief', createdAt: '2027-01-20T10:00:00Z' }),
    buildLocalTimeEntry({ narrative: 'Revise brief', createdAt: '2027-01-21T10:00:00Z' }),
  ]

  expect(findRecentTexts(entries, 'matter-1', 'time')).toEqual(['Revise brief', 'Draft brief'])
})

it('does not offer a narrative that billing rejected', () => {
  expect(
    findRecentTexts([buildLocalTimeEntry({ status: 'rejected' })], 'matter-1', 'time'),
  ).toEqual([])
})

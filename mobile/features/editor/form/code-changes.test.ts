import {
  buildClient,
  buildExpenseCode,
  buildLocalTimeEntry,
  buildMatter,
  buildTask,
} from '@/test/builders'
import { buildExpenseValues, buildFormContext, buildTimeValues } from '@/test/form-context'
import { changeClientOrMatter, changeExpenseCode } from './code-changes'

const context = buildFormContext({
  firm: {
    udfDefs: [
      {
        key: 'site',
        label: 'Site',
        type: 'code',
        required: false,
        appliesTo: 'time',
        options: ['Court', 'Office'],
      },
    ],
  },
  codes: {
    clients: [buildClient(), buildClient({ id: 'client-2' })],
    matters: [
      buildMatter(),
      buildMatter({ id: 'unused' }),
      buildMatter({ id: 'restricted', allowedTaskIds: ['task-1'] }),
      buildMatter({ id: 'pro-bono', billable: false }),
    ],
    tasks: [buildTask(), buildTask({ id: 'default-task' }), buildTask({ id: 'chosen-task' })],
    expenseCodes: [
      buildExpenseCode(),
      buildExpenseCode({ id: 'mileage', unitRate: '0.655' }),
      buildExpenseCode({ id: 'court-fee', requiresQuantity: false }),
    ],
  },
  entries: [
    buildLocalTimeEntry({ taskId: 'task-1', activityCodeId: 'activity-1', udf: { site: 'Court' } }),
  ],
  defaultTaskId: 'default-task',
})
const newValues = buildTimeValues({ clientId: null, matterId: null, taskId: 'default-task' })

describe('choosing a matter', () => {
  const filledValues = changeClientOrMatter(newValues, { matterId: 'matter-1' }, context)

  it('fills in its client', () => {
    expect(filledValues.clientId).toBe('client-1')
  })

  it('fills in the task, activity and user-defined fields last used with it', () => {
    expect(filledValues).toMatchObject({
      taskId: 'task-1',
      activityCodeId: 'activity-1',
      udf: { site: 'Court' },
    })
  })

  it('keeps what the user has already chosen', () => {
    const chosen = { taskId: 'chosen-task', udf: { site: 'Office' } }

    expect(
      changeClientOrMatter({ ...newValues, ...chosen }, { matterId: 'matter-1' }, context),
    ).toMatchObject(chosen)
  })

  it('removes what was filled in for the previous matter', () => {
    const { taskId, activityCodeId, udf } = changeClientOrMatter(
      filledValues,
      { matterId: 'unused' },
      context,
    )

    expect({ taskId, activityCodeId, udf }).toEqual({
      taskId: 'default-task',
      activityCodeId: null,
      udf: {},
    })
  })

  it('does not apply a default task that it does not allow', () => {
    expect(changeClientOrMatter(newValues, { matterId: 'restricted' }, context).taskId).toBeNull()
  })

  it('makes an entry billable again when it leaves a non-billable matter', () => {
    const values = buildTimeValues({ matterId: 'pro-bono', billable: false })

    expect(changeClientOrMatter(values, { matterId: 'unused' }, context).billable).toBe(true)
  })
})

it('clears the matter and its task when the client changes', () => {
  const values = buildTimeValues({ taskId: 'chosen-task' })

  expect(
    changeClientOrMatter(values, { clientId: 'client-2' }, { ...context, defaultTaskId: null }),
  ).toMatchObject({
    clientId: 'client-2',
    matterId: null,
    taskId: null,
  })
})

describe('choosing an expense code', () => {
  it('fills in its rate', () => {
    expect(changeExpenseCode(buildExpenseValues(), 'mileage', context).unitRate).toBe('0.655')
  })

  it('sets the quantity to 1 if it requires none', () => {
    expect(changeExpenseCode(buildExpenseValues(), 'court-fee', context).quantity).toBe('1')
  })

  it('keeps a typed rate if it has no rate', () => {
    expect(changeExpenseCode(buildExpenseValues(), 'court-fee', context).unitRate).toBe('12.50')
  })

  it('clears the previous code’s rate', () => {
    const values = buildExpenseValues({ expenseCodeId: 'mileage', unitRate: '0.655' })

    expect(changeExpenseCode(values, 'expense-code-1', context).unitRate).toBe('')
  })
})

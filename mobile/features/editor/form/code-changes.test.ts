import {
  buildClient,
  buildExpenseCode,
  buildGuidelines,
  buildLocalExpenseEntry,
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
    const chosen = {
      taskId: 'chosen-task',
      activityCodeId: 'chosen-activity',
      udf: { site: 'Office' },
    }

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

  it('keeps an entry non-billable if the user made it so', () => {
    const values = buildTimeValues({ billable: false })

    expect(changeClientOrMatter(values, { matterId: 'unused' }, context).billable).toBe(false)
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
    const values = buildExpenseValues({ expenseCodeId: 'mileage', quantity: '3', unitRate: '0.45' })

    expect(changeExpenseCode(values, 'expense-code-1', context).unitRate).toBe('0.45')
  })

  it('keeps the amount of a typed quantity and rate if it requires no quantity', () => {
    const values = buildExpenseValues({ quantity: '3', unitRate: '12.50' })

    expect(changeExpenseCode(values, 'court-fee', context).unitRate).toBe('37.50')
  })

  it('keeps a typed rate as the amount if the quantity is empty', () => {
    const values = buildExpenseValues({ quantity: '', unitRate: '12.50' })

    expect(changeExpenseCode(values, 'court-fee', context).unitRate).toBe('12.50')
  })

  it('keeps a typed rate if the code is unchanged', () => {
    const values = buildExpenseValues({ expenseCodeId: 'mileage', unitRate: '0.45' })

    expect(changeExpenseCode(values, 'mileage', context).unitRate).toBe('0.45')
  })

  it('clears the previous code’s rate', () => {
    const values = buildExpenseValues({ expenseCodeId: 'mileage', unitRate: '0.655' })

    expect(changeExpenseCode(values, 'expense-code-1', context).unitRate).toBe('')
  })
})

describe('a client’s cap on the unit rate', () => {
  const guidelines = buildGuidelines({ unitRateCaps: { copying: '0.10', postage: '2' } })
  const cappedContext = buildFormContext({
    codes: {
      clients: [buildClient({ guidelines })],
      expenseCodes: [
        buildExpenseCode({ id: 'copying', unitRate: '0.15' }),
        buildExpenseCode({ id: 'postage', unitRate: '0.73' }),
      ],
    },
  })

  function chooseCappedClient(unitRate: string) {
    const values = buildExpenseValues({
      clientId: null,
      matterId: null,
      expenseCodeId: 'copying',
      unitRate,
    })
    return changeClientOrMatter(values, { matterId: 'matter-1' }, cappedContext)
  }

  it('lowers the rate of a code chosen afterwards', () => {
    expect(changeExpenseCode(buildExpenseValues(), 'copying', cappedContext).unitRate).toBe('0.10')
  })

  it('does not raise a lower rate', () => {
    expect(changeExpenseCode(buildExpenseValues(), 'postage', cappedContext).unitRate).toBe('0.73')
  })

  it('lowers the rate of a code chosen before the matter', () => {
    expect(chooseCappedClient('0.15').unitRate).toBe('0.10')
  })

  it('does not change a typed rate', () => {
    expect(chooseCappedClient('0.20').unitRate).toBe('0.20')
  })
})

describe('a number field last used on the matter', () => {
  function chooseMatter({ required }: { required: boolean }) {
    const numberContext = buildFormContext({
      firm: {
        udfDefs: [{ key: 'count', label: 'Count', type: 'number', appliesTo: 'expense', required }],
      },
      entries: [buildLocalExpenseEntry({ udf: { count: '3' } })],
    })
    const values = buildExpenseValues({ id: 'new-entry', clientId: null, matterId: null })
    return changeClientOrMatter(values, { matterId: 'matter-1' }, numberContext)
  }

  it('stays empty if it is optional', () => {
    expect(chooseMatter({ required: false }).udf).toEqual({})
  })

  it('is filled in if it is required', () => {
    expect(chooseMatter({ required: true }).udf).toEqual({ count: '3' })
  })
})

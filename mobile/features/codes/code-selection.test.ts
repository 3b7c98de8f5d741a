import { buildMatter, buildTask } from '@/test/builders'
import { createCodeLookup } from '@/test/code-lookup'
import { applyCodeChange, findUsableTaskId } from './code-selection'

const restrictedMatter = buildMatter({
  id: 'matter-2',
  clientId: 'client-2',
  allowedTaskIds: ['task-2'],
})
const codes = createCodeLookup({
  matters: [buildMatter(), restrictedMatter],
  tasks: [buildTask(), buildTask({ id: 'task-2' }), buildTask({ id: 'closed-task', open: false })],
})
const selection = { clientId: 'client-1', matterId: 'matter-1', taskId: 'task-1' }
const taskOnlySelection = { clientId: null, matterId: null, taskId: 'task-1' }

describe('applyCodeChange', () => {
  it('fills in the client of a matter picked first', () => {
    expect(applyCodeChange(taskOnlySelection, { matterId: 'matter-1' }, codes)).toEqual(selection)
  })

  it('clears a task that the new matter does not allow', () => {
    expect(applyCodeChange(selection, { matterId: 'matter-2' }, codes).taskId).toBeNull()
  })

  it.each(['client-2', null])(
    'clears the matter and task when the client becomes %s',
    (clientId) => {
      expect(applyCodeChange(selection, { clientId }, codes)).toEqual({
        clientId,
        matterId: null,
        taskId: null,
      })
    },
  )

  it('changes nothing when the same client is picked again', () => {
    expect(applyCodeChange(selection, { clientId: 'client-1' }, codes)).toEqual(selection)
  })

  it('keeps a task chosen before any matter', () => {
    expect(applyCodeChange(taskOnlySelection, { clientId: 'client-2' }, codes).taskId).toBe(
      'task-1',
    )
  })
})

describe('findUsableTaskId', () => {
  it('skips closed and unknown tasks', () => {
    expect(findUsableTaskId([null, 'closed-task', 'unknown', 'task-1'], undefined, codes)).toBe(
      'task-1',
    )
  })

  it('skips a task that the matter does not allow', () => {
    expect(findUsableTaskId(['task-1', 'task-2'], restrictedMatter, codes)).toBe('task-2')
  })
})

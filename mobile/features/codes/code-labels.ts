import type { CodeLabels } from '@tenths/api-client'
import type { CodeLookup } from './code-lookup'

export interface CodeIds {
  clientId: string | null
  matterId: string | null
  taskId?: string | null
  activityCodeId?: string | null
  expenseCodeId?: string | null
}

/** Builds the display text that an entry, timer or pin stores so that it renders without codes. */
export function buildCodeLabels(ids: CodeIds, codes: CodeLookup): CodeLabels {
  const client = codes.getClient(ids.clientId)
  const matter = codes.getMatter(ids.matterId)
  const task = codes.getTask(ids.taskId ?? null)
  const activity = codes.getActivityCode(ids.activityCodeId ?? null)
  const expense = codes.getExpenseCode(ids.expenseCodeId ?? null)
  return {
    ...(client && { clientNumber: client.number, clientName: client.name }),
    ...(matter && { matterNumber: matter.number, matterName: matter.name }),
    ...(task && { taskCode: task.code, taskLabel: task.label }),
    ...(activity && { activityCode: activity.code, activityLabel: activity.label }),
    ...(expense && { expenseCode: expense.code, expenseLabel: expense.label }),
  }
}

/** Formats a full matter number such as `10234-0017`, or an empty string without a matter. */
export function formatMatterNumber({ clientNumber, matterNumber }: CodeLabels): string {
  if (!matterNumber) return ''
  return clientNumber ? `${clientNumber}-${matterNumber}` : matterNumber
}

/** Joins the non-empty parts of a detail line, as in `Alder Logistics · 10234-0017`. */
export function joinLabels(parts: readonly (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Returns the matter's name, after its client's if another client in `peers` has that matter name. */
export function formatDistinctMatterName(labels: CodeLabels, peers: readonly CodeLabels[]): string {
  const isAmbiguous = peers.some(
    (peer) => peer.matterName === labels.matterName && peer.clientName !== labels.clientName,
  )
  return joinLabels([isAmbiguous ? labels.clientName : undefined, labels.matterName])
}

export function pickMatterLabels(labels: CodeLabels): CodeLabels {
  const { clientNumber, clientName, matterNumber, matterName } = labels
  return { clientNumber, clientName, matterNumber, matterName }
}

/** Formats a task, activity or expense code, as in `L330 Depositions`. */
export function formatCode(code: string | undefined, label: string | undefined): string {
  return [code, label].filter(Boolean).join(' ')
}

import type { Matter } from '@tenths/api-client'
import type { CodeLookup } from './code-lookup'

export interface CodeSelection {
  clientId: string | null
  matterId: string | null
  taskId: string | null
}

export type CodeChange = { clientId: string | null } | { matterId: string | null }

/** A matter with an empty `allowedTaskIds` allows every task. */
export function isTaskAllowed(taskId: string, matter: Matter | undefined): boolean {
  return !matter || matter.allowedTaskIds.length === 0 || matter.allowedTaskIds.includes(taskId)
}

/** Returns the first of `candidateIds` that is open and that `matter` allows. */
export function findUsableTaskId(
  candidateIds: readonly (string | null | undefined)[],
  matter: Matter | undefined,
  codes: CodeLookup,
): string | null {
  return (
    candidateIds.find((id) => id && codes.getTask(id)?.open && isTaskAllowed(id, matter)) ?? null
  )
}

/**
 * Applies a picked client or matter. A matter fills in its client and clears a task that it does not
 * allow. A client clears another client's matter, together with the task chosen for that matter.
 */
export function applyCodeChange(
  { clientId, matterId, taskId }: CodeSelection,
  change: CodeChange,
  codes: CodeLookup,
): CodeSelection {
  if ('matterId' in change) {
    const matter = codes.getMatter(change.matterId)
    return {
      clientId: matter?.clientId ?? clientId,
      matterId: change.matterId,
      taskId: taskId && isTaskAllowed(taskId, matter) ? taskId : null,
    }
  }

  const matterClientId = codes.getMatter(matterId)?.clientId ?? clientId
  const isMatterKept = matterId === null || matterClientId === change.clientId
  return isMatterKept
    ? { clientId: change.clientId, matterId, taskId }
    : { clientId: change.clientId, matterId: null, taskId: null }
}

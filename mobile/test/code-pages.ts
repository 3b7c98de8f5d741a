import type { CodePage } from '@tenths/api-client'
import { buildClient, buildMatter } from './builders'

export function buildCodePage(overrides: Partial<CodePage> = {}): CodePage {
  return {
    clients: [],
    matters: [],
    tasks: [],
    activityCodes: [],
    expenseCodes: [],
    totalCount: 0,
    cursor: 'cursor-1',
    hasMore: false,
    ...overrides,
  }
}

/** A page with the default client and the matters `matter-0` to `matter-<matterCount - 1>`. */
export function buildMatterPage(matterCount: number, overrides: Partial<CodePage> = {}): CodePage {
  const matters = Array.from({ length: matterCount }, (_, index) =>
    buildMatter({ id: `matter-${index}`, number: String(index + 1) }),
  )
  return buildCodePage({ clients: [buildClient()], matters, ...overrides })
}

/** Answers each `listCodes` call with the next page, or rejects with the next error. */
export function createCodeApi(...responses: (CodePage | Error)[]) {
  const listCodes = jest.fn<Promise<CodePage>, [query?: { updatedSince?: string }]>()
  for (const response of responses) {
    if (response instanceof Error) listCodes.mockRejectedValueOnce(response)
    else listCodes.mockResolvedValueOnce(response)
  }
  return { listCodes }
}

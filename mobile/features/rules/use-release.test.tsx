import { screen } from '@testing-library/react-native'
import { pressButton, pressButtons } from '@/test/app-actions'
import { buildServerTimeEntry } from '@/test/builders'
import { renderApp } from '@/test/render-app'
import { blockWrites } from '@/test/storage-faults'

test('both versions of a conflict have the pulled duration if a release overlaps the pull', async () => {
  const draft = buildServerTimeEntry({ narrative: 'Review the lease' })
  const app = await renderApp({ url: '/entries', entries: [draft] })
  await pressButtons(app, 'Select', 'Select all', 'Release selected')
  const unblockWrites = blockWrites(app.services.storage, new RegExp(`entry/${draft.id}$`))
  app.server.putEntries([{ ...draft, durationMinutes: 120, unroundedSeconds: 7200 }])
  await app.returnToForeground()

  await pressButton(app, 'Release')
  unblockWrites()
  await app.waitForIdle()

  await pressButton(app, /Review the lease/)
  expect(screen.getAllByText('2.0 h')).toHaveLength(2)
})

import { act, fireEvent, screen } from '@testing-library/react-native'
import { getUserData } from '@/dev/api/mock-state'
import { pressButtons } from '@/test/app-actions'
import { buildClient, buildGuidelines, buildServerExpenseEntry } from '@/test/builders'
import { openEntry } from '@/test/editor-driver'
import { listStoredReceipts, openExpense } from '@/test/receipt-driver'
import { renderApp } from '@/test/render-app'

function countThumbnails(): number {
  return screen.queryAllByRole('button', { name: /^Receipt \d/ }).length
}

it('offers no receipts if the server has no object store', async () => {
  await openEntry(buildServerExpenseEntry(), { receiptsEnabled: false })

  expect(screen.queryByText('Receipts')).toBeNull()
})

it('shows a photographed receipt in full', async () => {
  const app = await openExpense()

  await pressButtons(app, 'Take photo', 'Receipt 1, not uploaded yet')

  expect(screen.getByRole('img', { name: 'Receipt' })).toHaveProp('source', {
    uri: 'data:image/jpeg;base64,/9j/4AAQ',
  })
})

it('links to the phone’s settings if the camera permission is denied', async () => {
  const app = await openExpense()
  app.services.photoPicker.requestCameraPermission.mockResolvedValue(false)

  await pressButtons(app, 'Take photo', 'Phone settings')

  expect(app.services.photoPicker.openSettings).toHaveBeenCalledTimes(1)
  expect(app.services.photoPicker.takePhoto).not.toHaveBeenCalled()
})

describe('when eleven photos are chosen', () => {
  async function chooseElevenPhotos() {
    const app = await openExpense()
    app.services.photoPicker.choosePhotos.mockResolvedValue(Array(11).fill('file:///photo.jpg'))
    await pressButtons(app, 'Choose photo')
  }

  it('attaches ten', async () => {
    await chooseElevenPhotos()

    expect(countThumbnails()).toBe(10)
  })

  it('says that some were not attached', async () => {
    await chooseElevenPhotos()

    expect(screen.getByText('Some of the photos you chose weren’t attached.')).toBeOnTheScreen()
  })

  it('stops offering Choose photo', async () => {
    await chooseElevenPhotos()

    expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull()
  })
})

it('blocks the save if a pull during the photo selection takes the count over ten', async () => {
  const entry = buildServerExpenseEntry()
  const app = await openEntry(entry, { receiptsEnabled: true })
  let resolveSelection!: (uris: string[]) => void
  const selection = new Promise<string[]>((resolve) => (resolveSelection = resolve))
  app.services.photoPicker.choosePhotos.mockReturnValue(selection)
  await pressButtons(app, 'Choose photo')
  app.server.putEntries([{ ...entry, receiptIds: ['receipt-1'] }])
  await app.returnToForeground()
  await act(async () => resolveSelection(Array(10).fill('file:///photo.jpg')))

  await pressButtons(app, 'Save draft')

  expect(screen.getByText('Remove receipts until there are 10 at most.')).toBeOnTheScreen()
  expect(app.server.getEntries()).toMatchObject([{ receiptIds: ['receipt-1'] }])
})

it('attaches the other photos if one cannot be read', async () => {
  const app = await openExpense()
  app.services.photoPicker.choosePhotos.mockResolvedValue(['file:///a.jpg', 'file:///b.jpg'])
  app.services.photoPicker.encodeJpeg.mockRejectedValueOnce(new Error('Corrupt image'))

  await pressButtons(app, 'Choose photo')

  expect(countThumbnails()).toBe(1)
  expect(screen.getByText(/^A photo couldn’t be attached/)).toBeOnTheScreen()
})

describe('when scaling a photo fails after its expense is saved', () => {
  async function failScalingAfterSave() {
    const app = await openExpense()
    let failEncoding = (_error: Error): void => undefined
    app.services.photoPicker.encodeJpeg.mockReturnValue(
      new Promise((_resolve, reject) => (failEncoding = reject)),
    )
    await pressButtons(app, 'Take photo', 'Save draft')
    await act(async () => failEncoding(new Error('Corrupt image')))
    await app.waitForIdle()
    return app
  }

  it('shows an error toast', async () => {
    await failScalingAfterSave()

    expect(
      screen.getByText('A photo couldn’t be attached. Open the expense to replace it.'),
    ).toBeOnTheScreen()
  })

  it('marks the receipt as unreadable in the expense', async () => {
    const app = await failScalingAfterSave()

    await pressButtons(app, /^Harbour Lease Dispute, \$37\.50/)

    expect(screen.getByText(/^This receipt couldn’t be read as a photo/)).toBeOnTheScreen()
  })

  it('shows an empty state in the viewer instead of a download error', async () => {
    const app = await failScalingAfterSave()

    await pressButtons(app, /^Harbour Lease Dispute, \$37\.50/, 'Receipt 1, not accepted')

    expect(screen.getByText('There’s no photo to show.')).toBeOnTheScreen()
  })
})

it('marks an unsaved expense’s receipt as unreadable if the app was killed during scaling', async () => {
  const app = await openExpense()
  app.services.photoPicker.encodeJpeg.mockReturnValue(new Promise(() => undefined))
  await pressButtons(app, 'Take photo')

  await app.relaunch()

  expect(screen.getByText(/^This receipt couldn’t be read as a photo/)).toBeOnTheScreen()
})

it('saves an expense without its removed receipt', async () => {
  const app = await openExpense({ receiptIds: ['receipt-1', 'receipt-2'] })

  await pressButtons(app, 'Receipt 1', 'Next receipt', 'Remove receipt', 'Save draft')

  expect(app.server.getEntries()).toMatchObject([{ receiptIds: ['receipt-1'] }])
})

it('slides the viewer out after Remove receipt', async () => {
  const app = await openExpense({ receiptIds: ['receipt-1'] })
  await pressButtons(app, 'Receipt 1')

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Remove receipt' })))

  expect(screen.getByTestId('sheet', { includeHiddenElements: true })).toHaveStyle({
    pointerEvents: 'none',
  })
})

it('restores a removed receipt on Undo', async () => {
  const app = await openExpense()

  await pressButtons(app, 'Take photo', /^Receipt 1/, 'Remove receipt', 'Undo')

  expect(countThumbnails()).toBe(1)
})

it('restores a removed receipt at its previous index', async () => {
  const app = await openExpense({ receiptIds: ['receipt-1', 'receipt-2'] })

  await pressButtons(app, 'Receipt 1', 'Remove receipt', 'Undo', 'Save draft')

  expect(app.server.getEntries()).toMatchObject([{ receiptIds: ['receipt-1', 'receipt-2'] }])
})

it('stops offering Undo for a removed receipt once its editor has closed', async () => {
  const app = await openExpense({ receiptIds: ['receipt-1'] })
  await pressButtons(app, 'Receipt 1', 'Remove receipt')

  await pressButtons(app, 'More actions', 'Duplicate')

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull()
})

it('cannot attach a receipt to a released expense', async () => {
  await openExpense({ status: 'released', receiptIds: ['receipt-1'] })

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull()
})

it('cannot remove a receipt from a released expense', async () => {
  const app = await openExpense({ status: 'released', receiptIds: ['receipt-1'] })

  await pressButtons(app, 'Receipt 1')

  expect(screen.queryByRole('button', { name: 'Remove receipt' })).toBeNull()
})

it('downloads a receipt on Retry once another phone has uploaded it', async () => {
  const app = await openExpense({ receiptIds: ['receipt-1'] })
  await pressButtons(app, 'Receipt 1')
  getUserData(app.server.state).receipts.set('receipt-1', Uint8Array.of(0xff, 0xd8, 0xff).buffer)

  await pressButtons(app, 'Retry')

  expect(screen.getByRole('img', { name: 'Receipt' })).toHaveProp('source', {
    uri: 'data:image/jpeg;base64,/9j/',
  })
})

it('shows a load error for a synced receipt while offline', async () => {
  const app = await openExpense({ receiptIds: ['receipt-1'] }, { isOnline: false })

  await pressButtons(app, 'Receipt 1')

  expect(screen.getByText('We couldn’t load this receipt')).toBeOnTheScreen()
})

it('asks for a receipt above the client’s threshold', async () => {
  const clients = [buildClient({ guidelines: buildGuidelines({ receiptRequiredAbove: '25' }) })]
  const app = await openExpense({}, { codes: { clients } })

  await pressButtons(app, 'Release')

  expect(
    screen.getByText('This client needs a receipt for expenses over $25.00.'),
  ).toBeOnTheScreen()
})

it('does not copy receipts to a duplicate', async () => {
  const entry = buildServerExpenseEntry({ receiptIds: ['receipt-1'] })

  await renderApp({
    entries: [entry],
    receiptsEnabled: true,
    url: `/expense/new?duplicateOf=${entry.id}`,
  })

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(entry.description)
  expect(countThumbnails()).toBe(0)
})

it('keeps the receipt of an unsaved expense when the app is killed', async () => {
  const app = await openExpense()
  await pressButtons(app, 'Take photo')

  await app.relaunch()

  expect(screen.getByRole('button', { name: 'Receipt 1, not uploaded yet' })).toBeOnTheScreen()
})

describe('when the app is destroyed while the camera is open', () => {
  async function relaunchWithCameraOpen(recoveredUris: string[]) {
    const app = await renderApp({ receiptsEnabled: true, url: '/expense/new' })
    app.services.photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined))
    app.services.photoPicker.recoverPhotos.mockResolvedValueOnce(recoveredUris)
    await pressButtons(app, 'Take photo')
    await app.relaunch()
    return app
  }

  it('reopens the expense with the recovered photo', async () => {
    await relaunchWithCameraOpen(['file:///camera.jpg'])

    expect(countThumbnails()).toBe(1)
  })

  it('shows an error if the photo cannot be recovered', async () => {
    await relaunchWithCameraOpen([])

    expect(screen.getByText('We couldn’t get that photo. Try again.')).toBeOnTheScreen()
  })

  it('shows no error for a recovered photo after the licence lapses and is renewed', async () => {
    const app = await relaunchWithCameraOpen(['file:///camera.jpg'])
    app.server.state.firm.licenceActive = false
    await app.returnToForeground()

    app.server.state.firm.licenceActive = true
    await app.returnToForeground()

    expect(screen.queryByText('We couldn’t get that photo. Try again.')).not.toBeOnTheScreen()
  })
})

it('does not reopen an unchanged expense whose camera was cancelled', async () => {
  const app = await openExpense()
  app.services.photoPicker.takePhoto.mockResolvedValue([])
  await pressButtons(app, 'Take photo')

  await app.relaunch()

  expect(screen).toHavePathname('/')
})

it('deletes a discarded receipt at the next launch', async () => {
  const app = await openExpense()
  await pressButtons(app, 'Take photo', /^Receipt 1/, 'Remove receipt')

  await app.relaunch()

  expect(await listStoredReceipts(app)).toEqual([])
})

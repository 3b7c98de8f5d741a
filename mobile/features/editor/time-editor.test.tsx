import { act, fireEvent, screen } from '@testing-library/react-native'
import type { UdfDef } from '@tenths/api-client'
import { AccessibilityInfo, ScrollView } from 'react-native'
import { pressButtons } from '@/test/app-actions'
import { buildMatter, buildServerTimeEntry } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { renderApp, type TestApp } from '@/test/render-app'

const UDF_DEFS: UdfDef[] = [
  {
    key: 'site',
    label: 'Work location',
    type: 'code',
    required: true,
    appliesTo: 'time',
    options: ['Office'],
  },
  { key: 'pages', label: 'Pages', type: 'number', required: false, appliesTo: 'both' },
  { key: 'constructor', label: 'Constructor', type: 'text', required: false, appliesTo: 'both' },
]

function listErrors() {
  return screen.queryAllByRole('alert').map((alert) => alert.props.children)
}

async function chooseTimeRange(app: TestApp, startTime: string, endTime: string) {
  await pressButtons(app, 'Start / end', 'Start')
  await commitFieldText('New value', startTime)
  await pressButtons(app, 'Done', 'End')
  await commitFieldText('New value', endTime)
  await pressButtons(app, 'Done')
}

describe('hours', () => {
  it('shows typed hours rounded up, with the unrounded value as a hint', async () => {
    await renderApp({ url: '/time/new' })

    await commitFieldText('Hours', '0.23')

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.3')
    expect(screen.getByText('Rounded up from 0.23')).toBeOnTheScreen()
  })

  it.each(['15', '15 '])('says that the two-digit number %p is read as hours', async (text) => {
    await renderApp({ url: '/time/new' })

    await commitFieldText('Hours', text)

    expect(screen.getByText('That’s 15 hours. For minutes, type 15m.')).toBeOnTheScreen()
  })

  it('steps by the rounding unit', async () => {
    const app = await openEntry(buildServerTimeEntry(), { firm: { roundingMinutes: 15 } })

    await pressButtons(app, 'Subtract 15 minutes')

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.75')
  })

  it('labels a one-minute step in the singular', async () => {
    await renderApp({ url: '/time/new', firm: { roundingMinutes: 1 } })

    expect(screen.getAllByRole('button', { name: /^(Add|Subtract) 1 minute$/ })).toHaveLength(2)
  })

  it('takes the hours from a start and an end', async () => {
    const app = await renderApp({ url: '/time/new' })

    await chooseTimeRange(app, '23:30', '00:45')

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.3')
  })

  it('clears the start and end when Load latest replaces their hours', async () => {
    const draft = buildServerTimeEntry()
    const app = await openEntry(draft)
    await chooseTimeRange(app, '09:15', '09:45')
    app.server.putEntries([{ ...draft, durationMinutes: 120, unroundedSeconds: 7200 }])
    await app.returnToForeground()

    await pressButtons(app, 'Load latest')

    expect(screen.queryAllByText(/9:[14]5/)).toHaveLength(0)
  })

  it('opens the End picker at the start time', async () => {
    const app = await renderApp({ url: '/time/new' })
    await pressButtons(app, 'Start / end', 'Start')
    await commitFieldText('New value', '17:30')

    await pressButtons(app, 'Done', 'End')

    expect(screen.getByLabelText('New value')).toHaveDisplayValue('17:30')
  })

  it('shows a hint when a changed unit rounds a draft differently', async () => {
    const entry = buildServerTimeEntry({ durationMinutes: 18, unroundedSeconds: 840 })

    await openEntry(entry, { firm: { roundingMinutes: 15 } })

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.25')
    expect(screen.getByText('Was 0.3 h. Now billed in 15-minute units.')).toBeOnTheScreen()
  })

  describe('of a timer’s draft, after the firm raises minEntryHours', () => {
    async function openShortTimerDraft() {
      const entry = buildServerTimeEntry({
        durationMinutes: 6,
        unroundedSeconds: 40,
        timerId: 'timer-1',
      })
      await openEntry(entry, { firm: { minEntryHours: '0.2' } })
    }

    it('shows the new minimum', async () => {
      await openShortTimerDraft()

      expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.2')
    })

    it('names the minimum in the hint', async () => {
      await openShortTimerDraft()

      expect(screen.getByText('Was 0.1 h. Now billed at your firm’s minimum.')).toBeOnTheScreen()
    })
  })
})

describe('Save draft', () => {
  it('saves an incomplete entry on the date that it was opened for', async () => {
    const app = await renderApp({ url: '/time/new?date=2027-01-20' })

    await commitFieldText('Hours', '30m')
    await pressButtons(app, 'Save draft')

    expect(app.server.getEntries()).toMatchObject([
      { status: 'draft', date: '2027-01-20', durationMinutes: 30, matterId: null },
    ])
    expect(screen).toHavePathname('/')
  })

  it('refuses hours that cannot be parsed', async () => {
    const app = await renderApp({ url: '/time/new' })

    await commitFieldText('Hours', '1:75')
    await pressButtons(app, 'Save draft')

    expect(listErrors()).toEqual(['Type hours above zero, like 0.5, 1:15 or 30m.'])
    expect(app.server.getEntries()).toEqual([])
  })

  it('shows the total of a day over its limit', async () => {
    const longEntry = buildServerTimeEntry({ durationMinutes: 1410 })
    const app = await renderApp({ url: '/time/new', entries: [longEntry] })

    await commitFieldText('Hours', '1.0')
    await pressButtons(app, 'Save draft')

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This makes 24.5 h for the day. The limit is 24 h.',
    )
  })

  it('links to the entries of a day over its limit', async () => {
    const longEntry = buildServerTimeEntry({ durationMinutes: 1410 })
    const app = await renderApp({ url: '/time/new', entries: [longEntry] })

    await commitFieldText('Hours', '1.0')
    await pressButtons(app, 'See that day', /^Harbour Lease Dispute/)

    expect(screen).toHavePathname(`/time/${longEntry.id}`)
  })

  it('has no link to the day if only this entry exceeds its limit', async () => {
    await openEntry(buildServerTimeEntry())

    await commitFieldText('Hours', '24.5')

    expect(screen.queryByRole('button', { name: 'See that day' })).not.toBeOnTheScreen()
  })

  it('saves user-defined fields of each type', async () => {
    const app = await renderApp({ url: '/time/new', firm: { udfDefs: UDF_DEFS } })

    await pressButtons(app, 'Work location', 'Office')
    await commitFieldText('Pages', '12')
    await commitFieldText('Constructor', 'Kiln Ltd')
    await pressButtons(app, 'Save draft')

    expect(app.server.getEntries()[0]?.udf).toEqual({
      site: 'Office',
      pages: '12',
      constructor: 'Kiln Ltd',
    })
  })

  it('saves once when tapped twice', async () => {
    const app = await renderApp({ url: '/time/new' })
    const button = screen.getByRole('button', { name: 'Save draft' })

    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })
    await app.waitForIdle()

    expect(app.server.getEntries()).toHaveLength(1)
    expect(
      app.server.getActivityEvents().filter(({ type }) => type === 'entry_saved'),
    ).toHaveLength(1)
  })
})

describe('Release', () => {
  it('releases a complete entry', async () => {
    const app = await openEntry(buildServerTimeEntry())

    await pressButtons(app, 'Release')

    expect(app.server.getEntries()).toMatchObject([{ status: 'released' }])
  })

  it('plays the success haptic', async () => {
    const app = await openEntry(buildServerTimeEntry())

    await pressButtons(app, 'Release')

    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  it('shows every error beside its field', async () => {
    const app = await renderApp({ url: '/time/new', firm: { udfDefs: UDF_DEFS } })

    await pressButtons(app, 'Release')

    expect(listErrors()).toEqual([
      'Enter the hours.',
      'Choose a client.',
      'Choose a matter.',
      'Write a narrative.',
      'Fill in Work location.',
    ])
  })

  it('clears an error as soon as its field is corrected', async () => {
    const app = await renderApp({ url: '/time/new' })

    await pressButtons(app, 'Release', 'Matter', /^Harbour Lease Dispute/)
    await commitFieldText('Hours', '1')

    expect(listErrors()).toEqual(['Write a narrative.'])
  })

  it('announces that errors which were already shown block it', async () => {
    const app = await openEntry(buildServerTimeEntry({ narrative: '' }))

    await pressButtons(app, 'Release')

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Correct 1 field first.',
    )
  })

  it('scrolls to the first error', async () => {
    const app = await openEntry(buildServerTimeEntry({ narrative: '' }), {
      firm: { udfDefs: UDF_DEFS },
    })
    fireEvent(screen.getByText('Narrative'), 'layout', { nativeEvent: { layout: { y: 248 } } })
    fireEvent(screen.getByText('Work location'), 'layout', { nativeEvent: { layout: { y: 500 } } })

    await pressButtons(app, 'Release')

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 240 })
  })
})

it('switches Billable off and disables it on a non-billable matter', async () => {
  await openEntry(buildServerTimeEntry(), {
    codes: { matters: [buildMatter({ billable: false })] },
  })

  expect(screen.getByRole('switch', { name: 'Billable', checked: false })).toBeDisabled()
})

it('deletes a draft', async () => {
  const app = await openEntry(buildServerTimeEntry())

  await pressButtons(app, 'Delete')

  expect(app.server.getEntries().filter((entry) => !entry.isDeleted)).toEqual([])
})

it('restores a deleted draft on Undo', async () => {
  const app = await openEntry(buildServerTimeEntry())

  await pressButtons(app, 'Delete', 'Undo')

  expect(app.server.getEntries()).toMatchObject([{ isDeleted: false, durationMinutes: 60 }])
})

it('renders no other field on a keystroke in the narrative', async () => {
  await openEntry(buildServerTimeEntry(), { firm: { udfDefs: UDF_DEFS } })
  // A host element gets a new props object each time the component around it renders.
  function getFieldProps() {
    const labels = [
      /^Date/,
      'Hours',
      /^Client/,
      /^Matter/,
      'Narrative',
      'Task',
      'Activity',
      'Work location',
      'Pages',
      'Billable',
    ]
    return new Map(labels.map((label) => [String(label), screen.getByLabelText(label).props]))
  }
  const previousProps = getFieldProps()

  await commitFieldText('Narrative', 'P')

  const renderedFields = [...getFieldProps()].filter(
    ([label, props]) => props !== previousProps.get(label),
  )
  expect(renderedFields.map(([label]) => label)).toEqual(['Narrative'])
})

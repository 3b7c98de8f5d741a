import { screen } from '@testing-library/react-native'
import { renderApp } from '@/test/render-app'

it('names a day of the current week by its weekday', async () => {
  await renderApp({ url: '/time/new?date=2027-01-21' })

  expect(screen.getByText('Thursday’s total with this entry')).toBeOnTheScreen()
})

it('names a day of another week by its date', async () => {
  await renderApp({ url: '/time/new?date=2027-01-14' })

  expect(screen.getByText('14 Jan total with this entry')).toBeOnTheScreen()
})

it('shows a dash for an expense that has no amount yet', async () => {
  await renderApp({ url: '/expense/new' })

  expect(screen.getByLabelText('Amount, –')).toBeOnTheScreen()
})

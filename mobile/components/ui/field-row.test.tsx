import { render, screen } from '@testing-library/react-native'
import { ButtonRow } from './button-row'
import { FieldRow } from './field-row'

test.each([
  { name: 'FieldRow', Row: FieldRow },
  { name: 'ButtonRow', Row: ButtonRow },
])('$name has the 8-point column gap that aligns fields with buttons', ({ Row }) => {
  render(<Row>{null}</Row>)

  expect(screen.root).toHaveStyle({ columnGap: 8 })
})

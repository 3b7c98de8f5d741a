import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '@/components/data/section'
import { HeroCard } from '@/components/ui/hero-card'
import type { ReleaseCheck } from '@/features/rules/check-release'
import { formatHours } from '@/features/rules/hours'
import type { LocalEntry } from '@/features/sync/local-entry'
import { HeroTotal } from '../hero-total'
import { PagedListGroup } from '../paged-list-group'
import { useValueLabels } from '../use-value-labels'
import { ReleaseCheckRow } from './release-check-row'
import type { ReleaseSummary } from './release-summary'

interface ReleaseDetailsProps {
  summary: ReleaseSummary
  onOpenEntry(entry: LocalEntry): void
}

export function ReleaseDetails({ summary, onOpenEntry }: ReleaseDetailsProps): ReactElement {
  const { t } = useTranslation('entries')
  const { formatAmount } = useValueLabels()
  const { validChecks, invalidChecks, totalMinutes, expenseAmount } = summary
  const hasValid = validChecks.length > 0
  const hasInvalid = invalidChecks.length > 0
  const kinds = new Set(validChecks.map(({ entry }) => entry.kind))
  const dates = new Set([...validChecks, ...invalidChecks].map(({ entry }) => entry.date))

  function renderChecks(checks: readonly ReleaseCheck[]): ReactElement {
    return (
      <PagedListGroup>
        {checks.map((check) => (
          <ReleaseCheckRow
            key={check.entry.id}
            check={check}
            showsDate={dates.size > 1}
            onPress={() => onOpenEntry(check.entry)}
          />
        ))}
      </PagedListGroup>
    )
  }

  return (
    <View className="gap-3">
      {hasValid && (
        <HeroCard className="flex-row flex-wrap gap-3">
          {kinds.has('time') && (
            <HeroTotal
              label={t('totals.hours')}
              value={formatHours(totalMinutes)}
              className="grow"
            />
          )}
          {kinds.has('expense') && (
            <HeroTotal
              label={t('totals.expenses')}
              value={formatAmount(expenseAmount)}
              className="grow"
            />
          )}
        </HeroCard>
      )}
      {hasInvalid ? (
        <>
          <Section label={t('release.invalidSection')}>{renderChecks(invalidChecks)}</Section>
          {hasValid && (
            <Section label={t('release.validSection')}>{renderChecks(validChecks)}</Section>
          )}
        </>
      ) : (
        renderChecks(validChecks)
      )}
    </View>
  )
}
